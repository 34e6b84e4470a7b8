import Feather from '@expo/vector-icons/Feather';
import * as apple from '@fortawesome/free-brands-svg-icons/faApple';
import * as google from '@fortawesome/free-brands-svg-icons/faGoogle';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '../tokens';
import { glyphs } from './glyphs';
import { useSurface } from './Surface';

const marks = { apple, google };

export type IconName = keyof typeof glyphs | keyof typeof marks | keyof typeof Feather.glyphMap;

const isIn = <Family extends object>(family: Family, name: PropertyKey): name is keyof Family =>
  name in family;

function Drawing({ name, size, color }: Required<Omit<IconProps, 'tone'>>) {
  if (isIn(glyphs, name)) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={glyphs[name]}
          fill="none"
          stroke={color}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  if (isIn(marks, name)) {
    const { width, height, svgPathData } = marks[name];
    return (
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Path d={svgPathData} fill={color} />
      </Svg>
    );
  }
  return <Feather name={name} size={size} color={color} />;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Always decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps) {
  const { tones } = useSurface();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Drawing name={name} size={size} color={color ?? tones[tone]} />
    </View>
  );
}
