import type { MemberCard } from '@bahane/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { skipCard } from '../../../core/matching';
import { useHaptics } from '../../design';
import { useUpgrade } from '../../membership';
import { useAppDispatch, useIsOnline } from '../../runtime';
import { useInvite } from '../invites/useInvite';
import { useWaitingInvites } from '../invites/useWaitingInvites';
import type { Swipe } from './Stamp';
import { useAllowance } from './useAllowance';

/** An invite cannot be taken back, so a double tap must not send one to the next card too. */
const DOUBLE_TAP_MS = 400;

interface Layer {
  card: MemberCard;
  leaving?: Swipe;
}

/** What a swipe or its button does. The store moves on at once; the card flies off afterwards. */
export function useSwipes(cards: readonly MemberCard[]) {
  const { t } = useTranslation('matching');
  const dispatch = useAppDispatch();
  const upgrade = useUpgrade();
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const allowance = useAllowance();
  const waiting = useWaitingInvites();
  const { invite } = useInvite();
  const [flying, setFlying] = useState<Layer[]>([]);
  const [hasJustInvited, setHasJustInvited] = useState(false);

  const invitedYou = ({ id }: MemberCard) => waiting.some(({ fromId }) => fromId === id);
  const needsPremium = (card: MemberCard) => allowance?.invitesLeft === 0 && !invitedYou(card);
  const canInvite = (card: MemberCard) => isOnline && !needsPremium(card);

  /** Carries on at once, or after a purchase if today's invites are spent. */
  function withInviteFor(card: MemberCard, carryOn: () => void) {
    if (needsPremium(card)) upgrade('invites', (isUnlocked) => isUnlocked && carryOn());
    else carryOn();
  }

  // A screen reader's focus stays on the button, so it would not notice the new card.
  const announce = ({ displayName: name, score }: MemberCard) =>
    AccessibilityInfo.announceForAccessibility(t('discover.next', { name, value: score.total }));

  function play(card: MemberCard, way: Swipe) {
    haptics.play('impact');
    if (way === 'skip' || isOnline) {
      setFlying((layers) => [...layers, { card, leaving: way }]);
      if (cards[1]) announce(cards[1]);
    }
    if (way === 'skip') return void dispatch(skipCard(card.id));
    setHasJustInvited(true);
    setTimeout(() => setHasJustInvited(false), DOUBLE_TAP_MS);
    void invite(card);
  }

  // Drawing the card beneath can wait until the new top card is on screen.
  const beneath = useDeferredValue(cards[1]?.id);
  const lying = cards
    .filter(({ id }, index) => index === 0 || id === beneath)
    .map((card) => ({ card }));
  return {
    /** The lowest first. */
    layers: uniqBy<Layer, string>([...flying, ...lying], ({ card }) => card.id).reverse(),
    land: ({ id }: MemberCard) =>
      setFlying((layers) => layers.filter(({ card }) => card.id !== id)),
    invitedYou,
    hasJustInvited,
    withInviteFor,
    canInvite,
    swipe: (card: MemberCard, way: Swipe) =>
      way === 'skip' ? play(card, way) : withInviteFor(card, () => play(card, way)),
  };
}
