import { inviteStatusAt, type MemberSummary } from '@bahane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchingApi, newestMatches, unansweredInvites } from '../../../core/matching';
import { selectMemberId } from '../../../core/runtime';
import { MemberAvatar } from '../../account';
import { Badge, Button, IconButton, ListRow, useIsNarrow } from '../../design';
import {
  dotted,
  useAppNavigation,
  useAppSelector,
  useIsOnline,
  useLive,
  useNow,
} from '../../runtime';
import { useInvite } from '../invites/useInvite';

function useMatchWith(memberId: string) {
  const newest = useLive(newestMatches).data;
  const listed = newest?.rows.find(({ memberIds }) => memberIds.includes(memberId));
  const skip = listed !== undefined || !newest?.hasMore;
  return matchingApi.useMatchWithQuery(memberId, { skip }).currentData ?? listed;
}

/** The next step with a member: invite them, wait for their answer, or open the chat. */
function NextStep({ member }: { member: MemberSummary }) {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const now = useNow();
  const { invite, isInviting } = useInvite();
  const match = useMatchWith(member.id);
  const sent = useLive(unansweredInvites).data?.rows.find(({ toId }) => toId === member.id);

  if (match) {
    const openChat = () => navigation.navigate('Chat', { matchId: match.id });
    return <IconButton icon="message-circle" label={t('invites.openChat')} onPress={openChat} />;
  }
  if (sent && inviteStatusAt(sent, now) === 'pending') {
    return <Badge tone="success" icon="check" label={t('invite.done')} />;
  }
  return (
    <Button
      label={t('invite.short')}
      aria-label={t('invite.named', { name: member.displayName })}
      icon={isNarrow ? undefined : 'cup'}
      variant="tonal"
      compact
      busy={isInviting}
      disabled={!isOnline}
      onPress={() => invite(member)}
    />
  );
}

interface MemberRowProps {
  member: MemberSummary;
  score?: number | null;
  detail?: string;
  badge?: ReactNode;
  /** Replaces the Invite button. */
  trailing?: ReactNode;
}

/** A member in a list. It opens their full card; the viewer's own row is plain. */
export function MemberRow({ member, score, detail, badge, trailing }: MemberRowProps) {
  const { t } = useTranslation('design');
  const navigation = useAppNavigation();
  const isOther = useAppSelector(selectMemberId) !== member.id;
  const match = isOther && typeof score === 'number' && t('score', { value: score });
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={member.displayName}
      subtitle={dotted(match, detail)}
      badge={badge}
      onPress={isOther ? () => navigation.push('Member', { memberId: member.id }) : undefined}
      trailing={
        trailing === undefined ? isOther && <NextStep key={member.id} member={member} /> : trailing
      }
    />
  );
}
