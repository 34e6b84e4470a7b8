import type { MemberCard } from '@bahane/domain';
import { uniqBy } from 'es-toolkit';
import { useDeferredValue, useState } from 'react';
import { skipCard } from '../../../core/matching';
import { useHaptics } from '../../design';
import { useAppDispatch, useAppNavigation, useIsOnline } from '../../runtime';
import { useInvite } from '../invites/useInvite';
import { useWaitingInvites } from '../invites/useWaitingInvites';
import type { Swipe } from './Stamp';
import { useAllowance } from './useAllowance';

interface Layer {
  card: MemberCard;
  leaving?: Swipe;
}

/** What a swipe or its button does. The store moves on at once; the card flies off afterwards. */
export function useSwipes(cards: readonly MemberCard[]) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const allowance = useAllowance();
  const waiting = useWaitingInvites();
  const { invite } = useInvite();
  const [flying, setFlying] = useState<Layer[]>([]);

  const invitedYou = ({ id }: MemberCard) => waiting.some(({ fromId }) => fromId === id);
  const needsPremium = (card: MemberCard) => allowance?.invitesLeft === 0 && !invitedYou(card);
  const canInvite = (card: MemberCard) => isOnline && !needsPremium(card);
  const offerPremium = () => navigation.navigate('Paywall', { reason: 'invites' });

  function swipe(card: MemberCard, way: Swipe) {
    haptics.play('impact');
    if (way === 'skip') dispatch(skipCard(card.id));
    else if (needsPremium(card)) offerPremium();
    else void invite(card);
  }

  function press(card: MemberCard, way: Swipe) {
    if (way === 'skip' || canInvite(card)) setFlying([...flying, { card, leaving: way }]);
    swipe(card, way);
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
    needsPremium,
    offerPremium,
    canInvite,
    swipe,
    press,
  };
}
