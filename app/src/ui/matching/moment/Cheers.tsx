import type { MemberSummary } from '@bahane/domain';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { MemberAvatar } from '../../account';
import {
  art,
  Bean,
  colors,
  Cup,
  Ink,
  noteColors,
  Row,
  space,
  Sparkle,
  useHaptics,
} from '../../design';

const STAGE = { width: 288, height: 250 };
/** How far each cup travels before the two meet. */
const REACH = 110;

interface ToasterProps {
  member: MemberSummary;
  /** -1 on the left, 1 on the right. */
  side: number;
  met: SharedValue<number>;
}

function Toaster({ member, side, met }: ToasterProps) {
  const approach = useAnimatedStyle(() => {
    // The spring overshoots. Mirroring that makes the cups bounce off each other.
    const apart = Math.abs(1 - met.get());
    return { opacity: 1 - apart, transform: [{ translateX: side * REACH * apart }] };
  });
  const isLeft = side < 0;
  return (
    <Animated.View style={[styles.toaster, approach]}>
      <MemberAvatar member={member} size={72} />
      <Svg width={136} height={110} viewBox={`${isLeft ? -136 : 0} 0 136 110`}>
        <Ink width={2.2}>
          <Cup
            x={side * 66}
            y={98}
            scale={1.75}
            tilt={-side * 10}
            mirrored={isLeft}
            color={isLeft ? noteColors.fruity : noteColors.floral}
          />
        </Ink>
      </Svg>
    </Animated.View>
  );
}

/** Two members' cups meet in a toast. */
export function Cheers({ left, right }: Record<'left' | 'right', MemberSummary>) {
  const haptics = useHaptics();
  const met = useSharedValue(0);
  useEffect(() => {
    haptics.play('success');
    met.set(withDelay(150, withSpring(1, { duration: 900, dampingRatio: 0.55 })));
  }, [haptics, met]);
  const burst = useAnimatedStyle(() => ({ transform: [{ scale: met.get() }] }));

  return (
    <Row aria-hidden justify="center" style={STAGE}>
      <Animated.View style={[StyleSheet.absoluteFill, burst]}>
        <Svg {...STAGE}>
          <Circle cx={144} cy={125} r={122} fill={art.line} />
          <Circle cx={144} cy={125} r={88} fill={colors.accentDeep} />
          <Ink>
            <Path d="M144 124v-18M132 127l-8-11M156 127l8-11" stroke={art.sun} />
            <Bean x={18} y={104} scale={0.7} tilt={-30} />
            <Bean x={264} y={22} scale={0.6} tilt={40} />
          </Ink>
          <Sparkle x={144} y={26} scale={1.5} />
          <Sparkle x={22} y={30} color={noteColors.floral} />
          <Sparkle x={272} y={100} color={noteColors.fruity} />
          <Sparkle x={144} y={228} scale={0.8} />
        </Svg>
      </Animated.View>
      <Toaster member={left} side={-1} met={met} />
      <Toaster member={right} side={1} met={met} />
    </Row>
  );
}

const styles = StyleSheet.create({ toaster: { alignItems: 'center', gap: space.sm } });
