import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '../design';
import { useIsOnline, useTimeText } from '../runtime';
import { useBlockedMembers } from './useBlockedMembers';

export function BlockedMembersScreen() {
  const { t } = useTranslation('safety');
  const isOnline = useIsOnline();
  const time = useTimeText();
  const { members, isError, refetch, chosen, choose, unblock, isUnblocking } = useBlockedMembers();

  return (
    <Screen title={t('blocked.title')} scroll={false}>
      <PagedList
        items={members}
        keyOf={({ id }) => id}

        failed={isError}
        onRefresh={refetch}
        header={members?.length ? <Text tone="secondary">{t('blocked.intro')}</Text> : null}
        empty={
          <EmptyState
            scene="done"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
        renderItem={(member) => (
          <Card gap="xs">
            <ListRow
              title={member.displayName}
              subtitle={time.day(member.blockedAt, 'date')}
              leading={<Avatar name={member.displayName} />}
            />
            <Button
              compact
              variant="tonal"
              label={t('unblock.action')}
              aria-label={t('unblock.label', { name: member.displayName })}
              disabled={!isOnline}
              onPress={() => choose(member)}
            />
          </Card>
        )}
      />
      {chosen && (
        <ConfirmSheet
          open
          title={t('unblock.title', { name: chosen.displayName })}
          message={t('unblock.message')}
          confirmLabel={t('unblock.action')}
          busy={isUnblocking}
          onConfirm={() => unblock(chosen)}
          onClose={() => choose(undefined)}
        />
      )}
    </Screen>
  );
}
