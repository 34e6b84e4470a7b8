import type { PaidTier } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, Icon, radius, Row, space, Stack, Surface, Tappable, Text } from '../design';

interface PlanCardProps {
  tier: PaidTier;
  price: string | undefined;
  isHeld: boolean;
  isChosen: boolean;
  onPress: () => void;
}

export function PlanCard({ tier, price, isHeld, isChosen, onPress }: PlanCardProps) {
  const { t } = useTranslation('membership');
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Surface name={isChosen ? 'cream' : 'dark'}>
        <Icon
          name={isChosen ? 'check-circle' : 'circle'}
          tone={isChosen ? 'accent' : 'secondary'}
        />
        <Stack flex>
          <Row wrap justify="space-between" style={styles.headline}>
            <Text variant="heading">{t(`tier.${tier}`)}</Text>
            {price ? <Text variant="label">{t('monthly', { price })}</Text> : null}
          </Row>
          <Text tone={isHeld ? 'success' : 'secondary'}>
            {isHeld ? t('current') : t(`pitch.${tier}`)}
          </Text>
        </Stack>
      </Surface>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.control,
  },
  headline: { columnGap: space.xs },
  chosen: { backgroundColor: colors.cream },
});
