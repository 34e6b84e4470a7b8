import type { QueuedReport, ReportedMember } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { MemberAvatar } from '../../account';
import { Badge, Card, ListRow, Section, Stack } from '../../design';
import { ReportBadges } from '../queue/ReportBadges';
import { Waiting } from '../queue/Waiting';
import { Quote } from '../Quote';
import { ReportPhoto } from './ReportPhoto';

function Author({ author }: { author: ReportedMember }) {
  const { t } = useTranslation('moderation');
  const count = author.sanctionCount;
  return (
    <ListRow
      leading={<MemberAvatar member={author} />}
      title={author.displayName}
      subtitle={count === 0 ? t('report.cleanRecord') : t('report.sanctions', { count })}
      badge={
        author.status === 'suspended' && <Badge tone="danger" label={t('report.isSuspended')} />
      }
    />
  );
}

export function ReportEvidence({ report }: { report: QueuedReport }) {
  const { t } = useTranslation('moderation');
  const { author, reporter, copy, detail } = report;
  return (
    <>
      <Stack gap="sm">
        <ReportBadges report={report} />
        <Waiting since={report.createdAt} />
      </Stack>
      <Section title={t('report.content')} hint={t('report.asReported')}>
        <Card gap="sm">
          {author && <Author author={author} />}
          {report.canBarAddress && <ListRow icon="user" title={t('deletedMember')} />}
          {copy.text || !copy.hasPhoto ? <Quote text={copy.text || t('report.noText')} /> : null}
          {copy.hasPhoto && <ReportPhoto reportId={report.id} />}
        </Card>
      </Section>
      <Section title={t('report.reporter')}>
        <Card gap="sm">
          {reporter ? (
            <ListRow leading={<MemberAvatar member={reporter} />} title={reporter.displayName} />
          ) : (
            <ListRow icon="user" title={t('report.unnamedReporter')} />
          )}
          {detail ? <Quote text={detail} /> : null}
        </Card>
      </Section>
    </>
  );
}
