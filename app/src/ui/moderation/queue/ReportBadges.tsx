import { isUrgentReport, type QueuedReport } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../design';

export function ReportBadges({ report }: { report: QueuedReport }) {
  const { t } = useTranslation(['moderation', 'safety']);
  const isUrgent = isUrgentReport(report);
  return (
    <Row wrap gap="xs">
      <Badge
        tone={isUrgent ? 'danger' : 'primary'}
        icon={isUrgent ? 'alert-triangle' : 'flag'}
        label={t(`safety:reason.${report.reason}`)}
      />
      <Badge label={t(`about.${report.targetType}`)} />
    </Row>
  );
}
