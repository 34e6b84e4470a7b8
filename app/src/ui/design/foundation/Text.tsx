import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, type Tone } from '../tokens';
import { useSurface } from './Surface';

/** How far each style follows the phone's text size. As in the phone's own, large type grows less. */
export const MOST_GROWTH = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  subheading: 1.8,
  reading: 1.8,
  body: 2,
  label: 2,
  caption: 2,
};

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
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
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
