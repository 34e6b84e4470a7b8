import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../foundation/Text';
import { colors } from '../tokens';
import { Header, type HeaderProps } from './Header';

/** The stretch of scrolling over which the header turns solid. */
const FADE = [60, 160];

interface HeroHeaderProps extends HeaderProps {
  scrolled: SharedValue<number>;
  heroHeight: SharedValue<number>;
  paddingTop: number;
}

/** Floats over a page's picture, and takes over the page's title once that has scrolled away. */
export function HeroHeader({
  scrolled,
  heroHeight,
  paddingTop,
  title,
  ...header
}: HeroHeaderProps) {
  const [isPastHero, setIsPastHero] = useState(false);
  useAnimatedReaction(
    () => scrolled.get() > heroHeight.get(),
    (isPast, wasPast) => {
      if (isPast !== wasPast) scheduleOnRN(setIsPastHero, isPast);
    },
  );
  const solid = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get(), FADE, [0, 1], 'clamp'),
  }));
  const reminder = isPastHero && (
    <Text aria-hidden variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.floating, { paddingTop }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, solid]} />
      <Header {...header} title={reminder} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  fill: { backgroundColor: colors.backdrop, pointerEvents: 'none' },
});
