import type { SuspendedMember } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { MemberAvatar } from '../../account';
import { Button, Card, EmptyState, ListRow, PagedList, Screen } from '../../design';
import { useIsOnline, useTimeText } from '../../runtime';
import { Quote } from '../Quote';
import { ReasonSheet } from '../ReasonSheet';
import { useDecision } from '../useDecision';
import { pagedRows } from './pagedRows';

function LiftSheet({ member, onClose }: { member: SuspendedMember; onClose: () => void }) {
  const { t } = useTranslation('moderation');
  const [lift] = moderationApi.useLiftSuspensionMutation();
  const decide = useDecision(onClose);
  return (
    <ReasonSheet
      open
      onClose={onClose}
      title={member.displayName}
      hint={t('reason.forLog')}
      presets={['appeal', 'served']}
      confirmLabel={t('suspendedMembers.lift')}
      onConfirm={(reason) => decide('lift', lift({ memberId: member.id, reason }))}
    />
  );
}

export function SuspendedMembersScreen() {
  const { t } = useTranslation('moderation');
  const time = useTimeText();
  const isOnline = useIsOnline();
  const list = pagedRows(moderationApi.useSuspendedMembersInfiniteQuery(undefined));
  const [chosen, choose] = useState<SuspendedMember>();
  return (
    <Screen title={t('suspendedMembers.title')} scroll={false}>
      <PagedList
        {...list}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            scene="done"
            title={t('suspendedMembers.emptyTitle')}
            message={t('suspendedMembers.emptyMessage')}
          />
        }
        renderItem={(member) => (
          <Card gap="sm" aria-label={member.displayName}>
            <ListRow
              leading={<MemberAvatar member={member} />}
              title={member.displayName}
              subtitle={time.day(member.at, 'date')}
            />
            <Quote text={member.reason} />
            <Button
              compact
              variant="tonal"
              icon="user-check"
              label={t('suspendedMembers.lift')}
              disabled={!isOnline}
              onPress={() => choose(member)}
            />
          </Card>
        )}
      />
      {chosen && <LiftSheet member={chosen} onClose={() => choose(undefined)} />}
    </Screen>
  );
}
