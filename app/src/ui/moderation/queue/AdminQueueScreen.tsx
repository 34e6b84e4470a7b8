import { QUEUE_KINDS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, EmptyState, IconButton, PagedList, Row, Screen } from '../../design';
import { PushPrompt } from '../../notifications';
import { dotted, useAppNavigation } from '../../runtime';
import { QueueCard } from './QueueCard';
import { useAdminQueue } from './useAdminQueue';

export function AdminQueueScreen() {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const { kind, setKind, counts, otherWithWork, list } = useAdminQueue();

  return (
    <Screen
      title={t('queue.title')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="user-x"
            label={t('suspendedMembers.title')}
            onPress={() => navigation.navigate('SuspendedMembers')}
          />
          <IconButton
            icon="archive"
            label={t('log.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </>
      }
      toolbar={
        <ChipBar>
          <Row gap="xs" role="radiogroup" aria-label={t('queue.title')}>
            {QUEUE_KINDS.map((one) => (
              <Chip
                key={one}
                role="radio"
                label={dotted(t(`queue.kind.${one}`), counts?.[one] ? String(counts[one]) : null)}
                selected={one === kind}
                onPress={() => setKind(one)}
              />
            ))}
          </Row>
        </ChipBar>
      }
    >
      <PagedList
        {...list}
        key={kind}
        keyOf={({ item }) => item.id}
        renderItem={(entry) => (
          <QueueCard
            entry={entry}
            onPress={() => navigation.navigate('Review', { kind: entry.kind, id: entry.item.id })}
          />
        )}
        footer={<PushPrompt kind="moderation" reason={t('queue.pushReason')} dismissible />}
        empty={
          <EmptyState
            scene="done"
            title={t('queue.emptyTitle')}
            message={t(otherWithWork ? 'queue.workElsewhere' : 'queue.allDone')}
            action={
              otherWithWork && {
                label: t(`queue.kind.${otherWithWork}`),
                icon: 'arrow-right',
                onPress: () => setKind(otherWithWork),
              }
            }
          />
        }
      />
    </Screen>
  );
}
