import type { AuditAction, AuditRow } from '@bahane/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { Badge, Card, EmptyState, PagedList, Row, Screen, Text } from '../../design';
import { useTimeText } from '../../runtime';
import { Quote } from '../Quote';
import { pagedRows } from './pagedRows';

const LOOKS: Record<AuditAction, Omit<ComponentProps<typeof Badge>, 'label'>> = {
  approve: { icon: 'check', tone: 'success' },
  correct: { icon: 'edit-2', tone: 'success' },
  reject: { icon: 'x', tone: 'primary' },
  dismiss: { icon: 'minus-circle', tone: 'primary' },
  remove: { icon: 'trash-2', tone: 'accent' },
  warn: { icon: 'alert-triangle', tone: 'accent' },
  suspend: { icon: 'user-x', tone: 'danger' },
  lift: { icon: 'user-check', tone: 'success' },
  grant: { icon: 'shield', tone: 'primary' },
  revoke: { icon: 'shield-off', tone: 'primary' },
};

function AuditCard({ row }: { row: AuditRow }) {
  const { t } = useTranslation('moderation');
  const time = useTimeText();
  const isByOperator = row.action === 'grant' || row.action === 'revoke';
  const by = row.moderatorName ?? t(isByOperator ? 'log.operator' : 'deletedMember');
  const title = row.subjectName ?? (row.label || t('deletedMember'));
  return (
    <Card gap="xs">
      <Row wrap gap="xs">
        <Badge {...LOOKS[row.action]} label={t(`done.${row.action}`)} />
        {row.alsoRemoved && <Badge {...LOOKS.remove} label={t('done.remove')} />}
        <Badge label={t(`about.${row.about}`)} />
      </Row>
      <Text variant="subheading" numberOfLines={2}>
        {title}
      </Text>
      {row.label && row.label !== title ? <Quote text={row.label} lines={3} /> : null}
      {row.reason ? <Text tone="secondary">{row.reason}</Text> : null}
      <Text variant="caption" tone="secondary">
        {`${by} · ${time.day(row.createdAt, 'date')} ${time.format(row.createdAt, 'time')}`}
      </Text>
    </Card>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation('moderation');
  const list = pagedRows(moderationApi.useAuditLogInfiniteQuery(undefined));
  return (
    <Screen title={t('log.title')} scroll={false}>
      <PagedList
        {...list}
        keyOf={({ id }) => id}
        renderItem={(row) => <AuditCard row={row} />}
        empty={
          <EmptyState scene="search" title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
        }
      />
    </Screen>
  );
}
