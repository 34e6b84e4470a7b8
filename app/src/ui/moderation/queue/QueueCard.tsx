import { cityById, hintOfGtin, type QueueEntry } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { MemberAvatar } from '../../account';
import { HoldingPicture } from '../../business';
import { CoffeeThumb, THUMBNAIL_SIZE } from '../../catalogue';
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
  const { t } = useTranslation(['moderation', 'catalogue']);
  switch (kind) {
    case 'report':
      return (
        <>
          <ReportBadges report={item} />
          <Row gap="sm">
            {item.author && <MemberAvatar member={item.author} />}
            <Stack flex>
              <Quote
                lines={2}
                by={item.targetType === 'member' ? undefined : item.author?.displayName}
                text={item.copy.text || t(item.copy.hasPhoto ? 'report.photo' : 'report.noText')}
              />
            </Stack>
          </Row>
        </>
      );
    case 'venue':
      return <Named name={item.name} facts={[item.district, cityById(item.cityId).name]} />;
    case 'coffee':
      return (
        <>
          <Named name={item.name} facts={[item.brand?.name]} />
          {item.gtins.some(hintOfGtin) && (
            <Badge tone="accent" icon="alert-triangle" label={t('coffee.oddBarcode')} />
          )}
        </>
      );
    case 'brand':
      return <Named name={item.name} facts={[t(`catalogue:brand.type.${item.type}`)]} />;
    case 'claim':
      return (
        <Named
          name={item.name}
          facts={[t(`about.${item.target.kind}`), item.claimantName ?? t('deletedMember')]}
        />
      );
  }
}

function Picture({ kind, item }: QueueEntry) {
  if (kind === 'report') return null;
  if (kind === 'coffee') return <CoffeeThumb coffee={item} />;
  return (
    <HoldingPicture
      kind={kind === 'claim' ? item.target.kind : kind}
      name={item.name}
      size={THUMBNAIL_SIZE}
    />
  );
}

export function QueueCard({ entry, onPress }: { entry: QueueEntry; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <Picture {...entry} />
        <Stack flex gap="xs">
          <Summary {...entry} />
          <Waiting since={entry.item.createdAt} />
        </Stack>
        <Icon name="chevron-right" size={18} tone="secondary" />
      </Row>
    </Card>
  );
}
