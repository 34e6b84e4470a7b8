import { useEffect, useRef } from 'react';
import type Swiper from 'react-native-deck-swiper';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useHaptics } from '../../design';
import type { DeckCardProps } from './DeckCard';
import { DIRECTION_OF, type Swipe } from './Stamp';

/** How far a card is dragged before letting go counts. */
const THRESHOLD = 80;

type Motion = Partial<Swiper<DeckCardProps>['props']>;

const LIVELY = {
  swipeAnimationDuration: 280,
  inputRotationRange: [-200, 0, 200],
  outputRotationRange: ['-10deg', '0deg', '10deg'],
} satisfies Motion;
const STILL = {
  swipeAnimationDuration: 0,
  outputRotationRange: ['0deg', '0deg', '0deg'],
} satisfies Motion;

export interface Fling {
  /** Set once a swipe has counted: the card only has to fly off. */
  leaving?: Swipe;
  /** Without it a right swipe is still reported, but the card springs back. */
  canInvite: boolean;
  /** Called as the finger lifts, so that the next card is ready while this one is in the air. */
  onSwipe: (swipe: Swipe) => void;
  onGone: () => void;
}

/** The swiper's settings for one card, and how far that card is pulled. */
export function useFling({ leaving, canInvite, onSwipe, onGone }: Fling) {
  const swiper = useRef<Swiper<DeckCardProps>>(null);
  const isThrown = useRef(false);
  const pull = useSharedValue(0);
  const haptics = useHaptics();
  const motion = useReducedMotion() ? STILL : LIVELY;

  useEffect(() => {
    pull.set(leaving ? DIRECTION_OF[leaving] : 0);
    if (isThrown.current) return;
    if (leaving === 'invite') swiper.current?.swipeRight();
    if (leaving === 'skip') swiper.current?.swipeLeft();
  }, [leaving, pull]);

  function land(swipe: Swipe) {
    // The swiper reports each position one move late, so a flick can fly before it was seen to count.
    if (Math.abs(pull.get()) < 1 && !leaving) onSwipe(swipe);
    isThrown.current = false;
    pull.set(0);
    onGone();
  }

  const gestures = {
    ...motion,
    ref: swiper,
    verticalSwipe: false,
    disableRightSwipe: !canInvite,
    horizontalThreshold: THRESHOLD,
    onSwiping(x: number) {
      if (Math.abs(x) >= THRESHOLD && Math.abs(pull.get()) < 1) haptics.play('select');
      pull.set(x / THRESHOLD);
    },
    dragEnd() {
      isThrown.current = true;
      if (Math.abs(pull.get()) >= 1) onSwipe(pull.get() > 0 ? 'invite' : 'skip');
    },
    onSwipedAborted() {
      isThrown.current = false;
      pull.set(0);
    },
    onSwipedLeft: () => land('skip'),
    onSwipedRight: () => land('invite'),
  };
  return { pull, gestures };
}
