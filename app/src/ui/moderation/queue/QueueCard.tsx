import { cityById, hintOfGtin, printGtin, type QueueEntry } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Stack, Text } from '../../design';
import { dotted } from '../../runtime';
import { Quote } from '../Quote';
import { ReportBadges } from './ReportBadges';
import { Waiting } from './Waiting';

function Named({ name, facts }: { name: string; facts: (string | undefined)[] }) {
  return (
    <Stack>
      <Text variant="subheading">{name}</Text>
      <Text tone="secondary">{dotted(...facts)}</Text>
    </Stack>
  );
}

function Summary({ kind, item }: QueueEntry) {
  const { t } = useTranslation('moderation');
  switch (kind) {
    case 'report':
      return (
        <>
          <ReportBadges report={item} />
          <Quote
            lines={2}
            by={item.targetType === 'member' ? undefined : item.author?.displayName}
            text={item.copy.text || t(item.copy.hasPhoto ? 'report.photo' : 'report.noText')}
          />
        </>
      );
    case 'venue':
      return <Named name={item.name} facts={[item.district, cityById(item.cityId).name]} />;
    case 'coffee':
      return (
        <>
          <Named name={item.name} facts={[item.brand?.name, ...item.gtins.map(printGtin)]} />
          {item.gtins.some(hintOfGtin) && (
            <Badge tone="accent" icon="alert-triangle" label={t('coffee.oddBarcode')} />
          )}
        </>
      );
    case 'brand':
      return <Named name={item.name} facts={[t(`brand.type.${item.type}`)]} />;
    case 'claim':
      return (
        <Named
          name={item.name}
          facts={[t(`about.${item.target.kind}`), item.claimantName ?? t('deletedMember')]}
        />
      );
  }
}

export function QueueCard({ entry, onPress }: { entry: QueueEntry; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <Row gap="xs">
        <Stack flex gap="sm">
          <Summary {...entry} />
          <Waiting since={entry.item.createdAt} />
        </Stack>
        <Icon name="chevron-right" size={18} tone="secondary" />
      </Row>
    </Card>
  );
}
