import type { OriginSummary } from '@bahane/domain';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { art, At, pickFor } from '../../design';
import { filledBelow, TERRAIN_DRAWINGS, type Palette } from './terrains';

const DUSK = {
  sky: art.plum,
  horizon: art.amber,
  far: art.wine,
  middle: art.earth,
  near: art.line,
};
const PALETTES: Palette[] = [
  DUSK,
  { sky: art.sea, horizon: art.sun, far: art.rose, middle: art.plum, near: art.night },
  { sky: art.forest, horizon: art.sun, far: art.leaf, middle: art.forest, near: art.pine },
  { sky: art.wine, horizon: art.amber, far: art.clay, middle: art.coffee, near: art.espresso },
  { sky: art.night, horizon: art.rose, far: art.plum, middle: art.night, near: art.line },
  { sky: art.sea, horizon: art.sky, far: art.sea, middle: art.forest, near: art.pine },
  { sky: art.rose, horizon: art.sun, far: art.caramel, middle: art.forest, near: art.pine },
];

/** Fills its parent with an origin's terrain, in a light that is always the same for that origin. */
export const Landscape = memo(function Landscape({
  id,
  terrain,
}: Pick<OriginSummary, 'id' | 'terrain'>) {
  const skyId = useId();
  const palette = pickFor(id, PALETTES) ?? DUSK;
  const mirrored = pickFor(id, [false, true]);
  const sunY = pickFor(id, [128, 140, 150]);
  const { far, middle, behind, inFront } = TERRAIN_DRAWINGS[terrain];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 280" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.1} stopColor={palette.sky} />
            <Stop offset={0.75} stopColor={palette.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={400} height={280} fill={`url(#${skyId})`} />
        <At x={mirrored ? 400 : 0} y={0} mirrored={mirrored}>
          <Circle cx={312} cy={sunY} r={46} fill={art.sun} opacity={0.16} />
          <Circle cx={312} cy={sunY} r={30} fill={art.sun} />
          <Path d={filledBelow(far)} fill={palette.far} />
          {behind?.(palette)}
          <Path d={filledBelow(middle)} fill={palette.middle} />
          {inFront?.(palette)}
          <Path d={filledBelow('M0 238c70-8 130 12 200 12s130-18 200-10')} fill={palette.near} />
        </At>
      </Svg>
    </View>
  );
});
