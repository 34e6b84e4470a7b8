import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { art, At, Bean, colors, Cup, Gradient, Ink, Saucer, Steam } from '../../design';
import { Awning, Cat, paintOf, Plant } from './parts';

function Lamp({ x, color }: { x: number; color: string }) {
  return (
    <At x={x} y={112}>
      <Circle cy={34} r={17} fill={art.paper} opacity={0.6} stroke="none" />
      <Path d="M0 0v20m-11 12a11 12 0 0 1 22 0z" fill={color} />
    </At>
  );
}

/** A cafe from across the street, in the evening. */
export function Storefront({ name }: { name: string }) {
  const { wall, awning, door } = paintOf(name);
  return (
    <View aria-hidden style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: wall }}>
      <View style={styles.hero}>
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
            <Plant x={36} y={223} />
            <Cat x={352} y={222} />
          </Ink>
          <Rect y={223} width={390} height={18} fill={colors.backdrop} />
        </Svg>
      </View>
      <View style={styles.dusk}>
        <Gradient to={colors.backdrop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { width: '100%', aspectRatio: 390 / 240, maxHeight: 320 },
  dusk: {
    position: 'absolute',
    width: '100%',
    height: '30%',
    opacity: 0.5,
    transform: [{ scaleY: -1 }],
  },
});
