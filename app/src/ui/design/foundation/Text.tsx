import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, type Tone } from '../tokens';
import { useSurface } from './Surface';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** A token colour, for words on artwork or a coloured fill. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of its row, and wraps inside it. */
  flex?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  align,
  flex,
  style,
  ...text
}: TextProps) {
  const { tones } = useSurface();
  return (
    <NativeText
      {...text}
      style={[
        typography[variant],
        { color: color ?? tones[tone], textAlign: align },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}
