import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, Icon, radius, space, Text } from '../../design';

export type Swipe = 'invite' | 'skip';

export const DIRECTION_OF = { invite: 1, skip: -1 };

interface StampProps {
  swipe: Swipe;
  /** How far the card is pulled: -1 is enough to skip, and 1 to invite. */
  pull: SharedValue<number>;
}

/** Says what letting go of the card will do. */
export function Stamp({ swipe, pull }: StampProps) {
  const { t } = useTranslation('matching');
  const direction = DIRECTION_OF[swipe];
  const landing = useAnimatedStyle(() => {
    const landed = interpolate(pull.get() * direction, [0.25, 1], [0, 1], 'clamp');
    return {
      opacity: landed,
      transform: [{ rotate: `${-12 * direction}deg` }, { scale: 1.3 - 0.3 * landed }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[swipe], landing]}>
      <Icon name={swipe === 'invite' ? 'cup' : 'x'} size={26} color={colors.backdrop} />
      <Text variant="heading" color={colors.backdrop} allowFontScaling={false} style={styles.word}>
        {t(`stamp.${swipe}`)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.backdrop,
    pointerEvents: 'none',
    userSelect: 'none',
  },
  invite: { left: space.lg, backgroundColor: colors.accent },
  skip: { right: space.lg, backgroundColor: colors.cream },
  word: { fontWeight: '800', letterSpacing: 1 },
});
