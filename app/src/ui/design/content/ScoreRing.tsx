import { sumBy } from 'es-toolkit/math/sumBy';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { useSurface } from '../foundation/Surface';
import { Text } from '../foundation/Text';
import { colors } from '../tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 50, cy: 50, r: 42, strokeWidth: 8, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;
const PER_POINT = AROUND / 100;
/** Room for two round caps and a sliver between neighbouring arcs. */
const GAP = RING.strokeWidth + 2;
const FILL = { duration: 700, easing: Easing.out(Easing.cubic) };

interface Part {
  value: number;
  color: string;
}

function Arc({
  value,
  color,
  start,
  filled,
}: Part & { start: number; filled: SharedValue<number> }) {
  const length = Math.max(value * PER_POINT - (value < 100 ? GAP : 0), 0.1);
  const animatedProps = useAnimatedProps(() => {
    const share = Math.min(Math.max((filled.get() - start) / value, 0), 1);
    return { strokeDashoffset: AROUND - length * share, strokeOpacity: share > 0 ? 1 : 0 };
  });
  const degrees = ((start * PER_POINT + GAP / 2) / AROUND) * 360 - 90;
  return (
    <G transform={`rotate(${degrees} 50 50)`}>
      <AnimatedCircle
        {...RING}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[AROUND, AROUND]}
        animatedProps={animatedProps}
      />
    </G>
  );
}

interface ScoreRingProps {
  /** From 0 to 100. */
  value: number;
  size?: number;
  color?: string;
  /** Splits the ring into what the value is made of. */
  parts?: readonly Part[];
  /** Read out in place of "83% match". */
  label?: string;
  /** Keeps the ring empty until it is time to fill. */
  waiting?: boolean;
}

export function ScoreRing({
  value,
  size = 48,
  color = colors.accent,
  parts = [{ value, color }],
  label,
  waiting,
}: ScoreRingProps) {
  const { t } = useTranslation('design');
  const { hairline, panel } = useSurface();
  const filled = useSharedValue(0);
  useEffect(() => filled.set(withTiming(waiting ? 0 : value, FILL)), [filled, value, waiting]);
  const arcs = parts.filter((part) => part.value > 0);
  const fontSize = size * (value < 100 ? 0.26 : 0.22);

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('score', { value })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={50} fill={panel} />
        <Circle {...RING} stroke={hairline} />
        {arcs.map((part, index) => (
          <Arc
            key={part.color}
            {...part}
            start={sumBy(arcs.slice(0, index), (before) => before.value)}
            filled={filled}
          />
        ))}
      </Svg>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {t('percent', { value })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
