import { REVIEW_DUE_WITHIN } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../design';
import { useNow, useTimeText } from '../../runtime';

export function Waiting({ since }: { since: number }) {
  const { t } = useTranslation('moderation');
  const time = useTimeText();
  const isOverdue = useNow() - since > REVIEW_DUE_WITHIN;
  const when = `${time.day(since, 'shortDay')} ${time.format(since, 'time')}`;
  const tone = isOverdue ? 'gold' : 'secondary';
  return (
    <Row gap="xxs">
      <Icon name="clock" size={13} tone={tone} />
      <Text variant="caption" tone={tone} flex>
        {isOverdue ? t('queue.overdue', { when }) : when}
      </Text>
    </Row>
  );
}
