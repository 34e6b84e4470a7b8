import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors, radius, space, withAlpha } from '../../design';

const FRAME = { width: 272, height: 172 };
const CORNERS =
  'M2 46V24Q2 2 24 2h22M226 2h22q22 0 22 22v22M270 126v22q0 22-22 22h-22M46 170H24q-22 0-22-22v-22';
const SWEEP = { reach: 60, duration: 2800, easing: Easing.linear };
const LOCKED_SCALE = 0.93;

function Beam() {
  const turn = useSharedValue(0);
  useEffect(() => turn.set(withRepeat(withTiming(2 * Math.PI, SWEEP), -1)), [turn]);
  const sweeping = useAnimatedStyle(() => ({
    transform: [{ translateY: SWEEP.reach * Math.sin(turn.get()) }],
  }));
  return <Animated.View style={[styles.beam, sweeping]} />;
}

/** A clear window in a dimmed picture. It closes in and turns green while it holds a code. */
export function Viewfinder({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation('catalogue');
  const closing = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isLocked ? LOCKED_SCALE : 1) }],
  }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t(isLocked ? 'scanner.locked' : 'scanner.searching')}
      style={[styles.frame, closing]}
    >
      <View style={styles.shade} />
      <Svg {...FRAME} style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS}
          fill="none"
          stroke={isLocked ? colors.success : colors.cream}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      {!isLocked && <Beam />}
    </Animated.View>
  );
}

/** The dimming is a border wide enough to reach every edge of the screen. */
const SHADE = 700;

const styles = StyleSheet.create({
  frame: { ...FRAME, justifyContent: 'center', pointerEvents: 'none' },
  shade: {
    position: 'absolute',
    inset: -SHADE,
    borderWidth: SHADE,
    borderRadius: SHADE + radius.lg,
    borderColor: withAlpha(colors.backdrop, 0.66),
  },
  beam: {
    height: 2,
    marginHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 12px 2px ${colors.accent}`,
  },
});
