import { View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { art, colors } from '../tokens';
import { scenes } from './scenes';
import { Ink, Sparkle } from './shapes';

export type SceneName = keyof typeof scenes;

/** A small still life for an empty state or a request for permission. */
export function Scene({ name, width = 200 }: { name: SceneName; width?: number }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Circle cx={100} cy={75} r={72} fill={colors.accentDeep} />
        <Ellipse cx={100} cy={129} rx={46} ry={5} fill={art.line} />
        <Sparkle x={22} y={44} scale={0.8} />
        <Sparkle x={176} y={24} />
        <Sparkle x={188} y={48} scale={0.5} color={colors.accent} />
        <Ink>{scenes[name]}</Ink>
      </Svg>
    </View>
  );
}
