import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { art, colors, Sparkle, useIsShort } from '../../design';
import { Bag, plainBagOf } from './Bag';
import { Bars } from './DigitsGuide';
import { Hero } from './Hero';

const ANY_COFFEE = { ...plainBagOf('?'), notes: ['cherry', 'jasmine'] };
const TALLEST_BAG = 280;
const CORNERS =
  'M4 14V8Q4-8 20-8h8M152-8h8q16 0 16 16v6M176 72v6q0 16-16 16h-8M28 94h-8Q4 94 4 78v-6';

/** A bag with its barcode in the scanner's frame. */
export function ScanHero() {
  const height = useWindowDimensions().height * (useIsShort() ? 0.42 : 0.5);
  return (
    <Hero id="scan" terrain="forest" height={height}>
      <Bag coffee={ANY_COFFEE} height={Math.min(height * 0.72, TALLEST_BAG)} />
      <View aria-hidden style={styles.code}>
        <Svg width={150} height={120} viewBox="0 -40 180 144">
          <Rect
            x={14}
            y={2}
            width={152}
            height={82}
            rx={10}
            fill={art.paper}
            stroke={art.line}
            strokeWidth={3}
          />
          <Bars />
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.white}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Path d="M4 43h172" stroke={colors.accent} strokeWidth={6} strokeLinecap="round" />
          <Sparkle x={132} y={-26} scale={1.3} />
        </Svg>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  code: { marginLeft: -16, marginBottom: 28, transform: [{ rotate: '-6deg' }] },
});
