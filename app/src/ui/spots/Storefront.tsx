import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import {
  art,
  At,
  Bean,
  colors,
  Cup,
  Gradient,
  Ink,
  noteColors,
  pickFor,
  radius,
  Saucer,
  Steam,
} from '../design';

const FIRST_PAINT = { wall: art.forest, awning: art.amber, door: art.pine };
const PAINTS = [
  FIRST_PAINT,
  { wall: art.clay, awning: art.forest, door: art.wine },
  { wall: art.sea, awning: noteColors.fruity, door: art.night },
  { wall: art.plum, awning: art.crema, door: art.night },
  { wall: art.caramel, awning: art.sea, door: art.coffee },
  { wall: art.rose, awning: art.plum, door: art.wine },
  { wall: art.wine, awning: art.leaf, door: art.earth },
];
const paintOf = (name: string) => pickFor(name, PAINTS) ?? FIRST_PAINT;

function Awning({ stripes, color }: { stripes: number; color: string }) {
  return Array.from({ length: stripes }, (_, stripe) => {
    const foot = (stripe - stripes / 2) * 30;
    return (
      <Path
        key={stripe}
        d={`M${foot * 0.9} 0h27L${foot + 30} 30v4a15 13 0 0 1-30 0v-4z`}
        fill={stripe % 2 ? art.paper : color}
      />
    );
  });
}

/** A cafe's awning and window. Its name picks the paint, so each cafe keeps its own. */
export function VenueThumb({ name, size }: { name: string; size: number }) {
  const { wall, awning } = paintOf(name);
  return (
    <View aria-hidden style={styles.thumb}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Rect width={120} height={120} fill={wall} />
        <Ink>
          <Rect x={17} y={20} width={86} height={82} rx={4} fill={art.sun} />
          <Cup x={58} y={99} scale={0.8} />
          <Steam x={58} y={57} scale={0.6} color={art.caramel} />
          <Rect x={11} y={99} width={98} height={8} rx={3} fill={art.cocoa} />
          <At x={60} y={-4} scale={0.82}>
            <Awning stripes={5} color={awning} />
          </At>
        </Ink>
      </Svg>
    </View>
  );
}

function Lamp({ x, color }: { x: number; color: string }) {
  return (
    <At x={x} y={112}>
      <Circle cy={34} r={17} fill={art.paper} opacity={0.6} stroke="none" />
      <Path d="M0 0v20m-11 12a11 12 0 0 1 22 0z" fill={color} />
    </At>
  );
}

function Cat() {
  return (
    <At x={352} y={222}>
      <Path d="M8-2c16 2 20-8 14-20" strokeWidth={8} />
      <Path d="M8-2c16 2 20-8 14-20" strokeWidth={3} stroke={art.amber} />
      <Path d="M-13 0c-3-12 0-20 3-26h12c9 7 13 17 9 26z" fill={art.amber} />
      <Path d="M-16-48l7 5h9l7-5c2 7 3 11 2 15-2 10-25 10-27 0-1-4 0-8 2-15z" fill={art.amber} />
      <Path d="M-12-34h3m8 0h3M-5-10V0" strokeWidth={2} />
    </At>
  );
}

/** The same cafe from across the street, in the evening. */
export function Storefront({ name }: { name: string }) {
  const { wall, awning, door } = paintOf(name);
  return (
    <View aria-hidden style={styles.hero}>
      <Svg width="100%" height="100%" viewBox="0 0 390 240" preserveAspectRatio="xMidYMax slice">
        <Rect width={390} height={240} fill={wall} />
        <Path
          d="M14 92h22m-12 12h20M350 76h24m-16 60h22m-32 12h20M96 44h26m150-8h24m-12 12h26"
          stroke={art.line}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.22}
        />
        <Ink width={2.5}>
          <Rect x={72} y={96} width={164} height={104} rx={4} fill={art.sun} />
          <Lamp x={100} color={door} />
          <Lamp x={208} color={door} />
          <Saucer x={153} y={190} scale={0.8} />
          <Cup x={153} y={190} scale={0.8} />
          <Steam x={153} y={146} scale={0.7} color={art.caramel} />
          <Rect x={66} y={197} width={176} height={9} rx={3} fill={art.cocoa} />
          <Rect x={256} y={96} width={62} height={127} fill={door} />
          <Rect x={266} y={104} width={42} height={66} rx={3} fill={art.sun} />
          <Rect x={266} y={188} width={42} height={24} rx={3} />
          <Circle cx={265} cy={179} r={3.5} fill={art.crema} />
          <Bean x={287} y={146} scale={0.8} tilt={25} />
          <At x={195} y={70}>
            <Awning stripes={9} color={awning} />
          </At>
          <Path
            d="M36 198c-18-8-22-24-19-36 13 6 19 20 19 36 0-18 5-32 19-38 3 16-3 30-19 38z"
            fill={art.leaf}
          />
          <Path d="M36 196c-9-16-9-36 0-50 9 14 9 34 0 50z" fill={art.leaf} />
          <Path d="M20 196h32l-5 27H25z" fill={art.crema} />
          <Cat />
        </Ink>
        <Rect y={223} width={390} height={18} fill={colors.backdrop} />
      </Svg>
      <View style={styles.dusk}>
        <Gradient to={colors.backdrop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: { borderRadius: radius.md, overflow: 'hidden' },
  hero: { width: '100%', aspectRatio: 390 / 240, maxHeight: 320 },
  dusk: {
    position: 'absolute',
    width: '100%',
    height: '30%',
    opacity: 0.5,
    transform: [{ scaleY: -1 }],
  },
});
