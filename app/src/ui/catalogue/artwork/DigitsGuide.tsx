import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { art, colors } from '../../design';

/** Widths of bars and gaps in turn. It spells no code, so that nobody scans the drawing. */
const STRIPES = [
  2, 2, 2, 4, 6, 2, 2, 6, 4, 2, 8, 4, 2, 2, 4, 6, 2, 2, 2, 4, 6, 4, 2, 2, 8, 2, 4, 6, 2, 4, 4, 2, 2,
  2, 2,
];

/** 124 × 54, from (28, 16). */
export function Bars() {
  return (
    <>
      {STRIPES.map(
        (width, at) =>
          at % 2 === 0 && (
            <Rect
              key={at}
              x={28 + sum(STRIPES.slice(0, at))}
              y={16}
              width={width}
              height={54}
              fill={art.line}
            />
          ),
      )}
    </>
  );
}

/** Shows where the digits are on a bag: under the bars. */
export function DigitsGuide() {
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={180} height={112} viewBox="0 0 180 112">
        <Rect x={8} width={164} height={112} rx={16} fill={art.paper} />
        <Bars />
        <Rect x={18} y={77} width={144} height={24} rx={12} fill={colors.accent} />
        {range(13).map((at) => (
          <Circle key={at} cx={32 + at * 9.7} cy={89} r={2.6} fill={art.line} />
        ))}
      </Svg>
    </View>
  );
}
