import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { art, At, Bean, Cup, Ink, pickFor, radius, Steam } from '../../design';
import { Awning, Cat, paintOf, Plant } from './parts';

const DISPLAYS = [
  <G key="cup">
    <Cup x={58} y={99} scale={0.8} />
    <Steam x={58} y={57} scale={0.6} color={art.caramel} />
  </G>,
  <G key="beans">
    <Bean x={46} y={79} scale={1.3} tilt={-24} />
    <Bean x={74} y={79} scale={1.3} tilt={24} />
  </G>,
  <Cat key="cat" x={58} y={99} />,
  <G key="plant">
    <Plant x={42} y={99} scale={0.68} />
    <Cup x={74} y={99} scale={0.48} />
  </G>,
];

/** A cafe's awning and window. */
export function VenueThumb({ name, size }: { name: string; size: number }) {
  const { wall, awning } = paintOf(name);
  return (
    <View aria-hidden style={styles.thumb}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Rect width={120} height={120} fill={wall} />
        <Ink>
          <Rect x={17} y={20} width={86} height={82} rx={4} fill={art.sun} />
          {pickFor(name, DISPLAYS)}
          <Rect x={11} y={99} width={98} height={8} rx={3} fill={art.cocoa} />
          <At x={60} y={-4} scale={0.82}>
            <Awning stripes={5} color={awning} />
          </At>
        </Ink>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ thumb: { borderRadius: radius.md, overflow: 'hidden' } });
