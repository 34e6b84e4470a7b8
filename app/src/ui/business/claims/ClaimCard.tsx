import { reasonIn, type Claim } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, REVIEW_LOOKS, Row, Stack, Text, useSheet } from '../../design';
import { useAppNavigation, useLanguage, useTimeText } from '../../runtime';
import { HoldingPicture } from '../HoldingPicture';
import { ReleaseSheet } from './ReleaseSheet';

/** A claim that waits or was turned down. One that was approved shows as its page. */
export function ClaimCard({ claim: { target, name, reason, createdAt } }: { claim: Claim }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { format } = useTimeText();
  const withdrawal = useSheet();
  const status = reason ? 'rejected' : 'pending';
  return (
    <Card gap="sm" aria-label={name}>
      <Row gap="sm">
        <HoldingPicture kind={target.kind} name={name} size={56} />
        <Stack flex gap="xxs">
          <Text variant="subheading">{name}</Text>
          <Badge {...REVIEW_LOOKS[status]} label={t(`claim.status.${status}`)} />
        </Stack>
      </Row>
      <Text tone="secondary">
        {reason
          ? reasonIn(language, reason)
          : t('claim.sentOn', { day: format(createdAt, 'date') })}
      </Text>
      <Row gap="xs" wrap>
        <Button
          compact
          variant="tonal"
          label={t(reason ? 'claim.again' : 'claim.amend')}
          onPress={() => navigation.navigate('Claim', target)}
        />
        <Button
          compact
          variant="text"
          label={t('release.claim.action')}
          onPress={withdrawal.show}
        />
      </Row>
      <ReleaseSheet {...withdrawal} holding={target} name={name} what="claim" />
    </Card>
  );
}
