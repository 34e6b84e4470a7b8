import { StyleSheet } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radius } from '../../design';
import { DeckCard, type DeckCardProps } from './DeckCard';
import { Stamp } from './Stamp';
import { useFling, type Fling } from './useFling';

/** The next card's edge shows under the top one. */
const BENEATH = { drop: 7, scale: 0.92 };

/**
 * One card in a swiper of its own. A swiper of many keeps an index into a list that changes under
 * it, which skips cards, and remounting it for each new top card would redraw the photo.
 */
export function SwipeCard({ card, invitedYou, covered, ...fling }: DeckCardProps & Fling) {
  const { pull, gestures } = useFling(fling);
  const inert = covered || fling.leaving !== undefined;
  const rising = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(covered ? BENEATH.drop : 0) },
      { scale: withTiming(covered ? BENEATH.scale : 1) },
    ],
  }));
  // The swiper redraws only when its `cards` change, so everything that it draws from goes in there.
  const drawnFrom = { card, invitedYou, covered, inert };

  return (
    <Animated.View
      role="article"
      aria-label={card.displayName}
      aria-hidden={inert}
      style={[StyleSheet.absoluteFill, styles.layer, inert && styles.inert, rising]}
    >
      {/* `infinite` puts the card back if an undo or a failed invite catches it in the air. */}
      <Swiper
        {...gestures}
        infinite
        cards={[drawnFrom]}
        renderCard={() => (
          <>
            <DeckCard card={card} invitedYou={invitedYou} covered={covered} />
            <Stamp swipe="invite" pull={pull} />
            <Stamp swipe="skip" pull={pull} />
          </>
        )}
        pointerEvents={inert ? 'none' : 'auto'}
        backgroundColor="transparent"
        cardStyle={styles.card}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The swiper would size the card from the window.
  card: {
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    borderRadius: radius.lg,
    boxShadow: `0 1px 3px ${colors.backdrop}`,
  },
  layer: { transformOrigin: 'bottom' },
  inert: { pointerEvents: 'none' },
});
