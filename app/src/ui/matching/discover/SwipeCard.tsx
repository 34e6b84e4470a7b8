import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useHaptics } from '../../design';
import { DeckCard, type DeckCardProps } from './DeckCard';
import { DIRECTION_OF, Stamp, type Swipe } from './Stamp';

/** How far a card is dragged before letting go counts. */
const THRESHOLD = 80;
const FLIGHT_MS = 220;

interface SwipeCardProps extends DeckCardProps {
  /** Set when a button has already decided: the card only has to fly off. */
  leaving?: Swipe;
  /** Without it a right swipe is still reported, but the card springs back. */
  canInvite: boolean;
  onSwipe: (swipe: Swipe) => void;
  onGone: () => void;
}

/**
 * One card in a swiper of its own. A swiper of many keeps an index into a list that changes under
 * it, which skips cards, and remounting it for each new top card would redraw the photo.
 */
export function SwipeCard({ leaving, canInvite, onSwipe, onGone, ...face }: SwipeCardProps) {
  const swiper = useRef<Swiper<DeckCardProps>>(null);
  const pull = useSharedValue(0);
  const haptics = useHaptics();
  const still = useReducedMotion();
  const tilt = still ? 0 : 10;
  const inert = face.covered || leaving !== undefined;

  useEffect(() => {
    pull.set(leaving ? DIRECTION_OF[leaving] : 0);
    if (leaving === 'invite') swiper.current?.swipeRight();
    if (leaving === 'skip') swiper.current?.swipeLeft();
  }, [leaving, pull]);

  const follow = (x: number) => {
    if (Math.abs(x) >= THRESHOLD && Math.abs(pull.get()) < 1) haptics.play('select');
    pull.set(x / THRESHOLD);
  };
  const springBack = () => {
    if (!canInvite && pull.get() >= 1) onSwipe('invite');
    pull.set(withTiming(0));
  };
  const land = (swipe: Swipe) => {
    pull.set(0);
    if (leaving) onGone();
    else onSwipe(swipe);
  };

  return (
    <View
      role="article"
      aria-label={face.card.displayName}
      aria-hidden={inert}
      style={[StyleSheet.absoluteFill, inert && styles.inert]}
    >
      {/* It redraws only when `cards` changes, so all that the face shows goes in there. `infinite`
          puts the card back in place, for an invite that fails while the card is in the air. */}
      <Swiper
        ref={swiper}
        infinite
        cards={[face]}
        renderCard={(shown) => (
          <>
            <DeckCard {...shown} />
            <Stamp swipe="invite" pull={pull} />
            <Stamp swipe="skip" pull={pull} />
          </>
        )}
        verticalSwipe={false}
        disableRightSwipe={!canInvite}
        horizontalThreshold={THRESHOLD}
        swipeAnimationDuration={still ? 0 : FLIGHT_MS}
        inputRotationRange={[-200, 0, 200]}
        outputRotationRange={[`${-tilt}deg`, '0deg', `${tilt}deg`]}
        onSwiping={follow}
        onSwipedAborted={springBack}
        onSwipedLeft={() => land('skip')}
        onSwipedRight={() => land('invite')}
        pointerEvents={inert ? 'none' : 'auto'}
        backgroundColor="transparent"
        cardStyle={styles.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The swiper would size the card from the window.
  card: { top: 0, left: 0, width: '100%', height: '100%' },
  inert: { pointerEvents: 'none' },
});
