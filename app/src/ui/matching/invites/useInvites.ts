import type { Invite } from '@bahane/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { receivedInvites, sentInvites } from '../../../core/matching';
import { useSilencedPushes } from '../../notifications';
import { useAppDispatch, useLive } from '../../runtime';
import { useUnblocked } from '../../safety';
import { useWaitingInvites } from './useWaitingInvites';

export function useInvites() {
  const dispatch = useAppDispatch();
  const [box, setBox] = useState<'received' | 'sent'>('received');
  const [menuFor, setMenuFor] = useState<Invite>();
  const received = useLive(receivedInvites);
  const sent = useLive(sentInvites);
  const waiting = useWaitingInvites();
  const outgoing = useUnblocked(sent.data?.rows, ({ toId }) => toId);
  const isReceived = box === 'received';
  const { isError, refetch } = isReceived ? received : sent;
  useSilencedPushes('/invites', useIsFocused() && isReceived);

  return {
    box,
    setBox,
    waitingCount: waiting.length,
    list: {
      items: isReceived ? received.data && waiting : outgoing,
      failed: isError,
      onRefresh: refetch,
      onEndReached: () => dispatch((isReceived ? receivedInvites : sentInvites).extend),
    },
    showMenu: setMenuFor,
    menu: {
      open: menuFor !== undefined,
      onClose: () => setMenuFor(undefined),
      member: isReceived ? menuFor?.from : menuFor?.to,
      target: isReceived && menuFor ? { type: 'invite' as const, id: menuFor.id } : undefined,
    },
  };
}
