import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '../tokens';
import { glyphs } from './glyphs';
import { useSurface } from './Surface';

type GlyphName = keyof typeof glyphs;
export type IconName = GlyphName | keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

const isGlyph = (name: IconName): name is GlyphName => name in glyphs;

/** Always decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps) {
  const { tones } = useSurface();
  const ink = color ?? tones[tone];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {isGlyph(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={glyphs[name]}
            fill="none"
            stroke={ink}
            strokeWidth={1.9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={ink} />
      )}
    </View>
  );
}
