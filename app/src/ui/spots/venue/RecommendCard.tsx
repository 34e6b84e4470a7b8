import type { Venue } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ConfirmSheet, Row, Stack, Text, useSheet } from '../../design';
import { useRecommendation } from './useRecommendation';

export function RecommendCard({ venue }: { venue: Venue }) {
  const { t } = useTranslation('spots');
  const { isOwner, isRecommended, tip, disabled, busy, recommend, withdraw } =
    useRecommendation(venue);
  const confirmation = useSheet();
  const count = venue.recommendCount;
  const invitation = isOwner ? 'refusals.own-venue' : 'recommend.invite';
  const takeBack = tip ? confirmation.show : withdraw;

  return (
    <Card glow>
      <Row gap="xs" justify="space-between" wrap>
        <Stack style={{ flexShrink: 1 }}>
          <Text variant="subheading">
            {count > 0 ? t('recommendations', { count }) : t('recommend.none')}
          </Text>
          <Text tone="secondary">{t(isRecommended ? 'recommend.done' : invitation)}</Text>
        </Stack>
        {(isRecommended || !isOwner) && (
          <Chip
            icon="heart"
            label={t('recommend.action')}
            selected={isRecommended}
            disabled={disabled || busy}
            onPress={isRecommended ? takeBack : recommend}
          />
        )}
      </Row>
      <ConfirmSheet
        {...confirmation}
        danger
        title={t('recommend.withdrawTitle')}
        message={t('recommend.withdrawMessage')}
        confirmLabel={t('recommend.withdraw')}
        busy={busy}
        onConfirm={async () => {
          if (await withdraw()) confirmation.onClose();
        }}
      />
    </Card>
  );
}
