import type { PaidTier } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, Icon, radius, Row, space, Surface, Tappable, Text } from '../design';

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
        <Row gap="xs">
          <Text variant="heading" flex>
            {t(`tier.${tier}`)}
          </Text>
          <Icon
            name={isChosen ? 'check-circle' : 'circle'}
            size={18}
            tone={isChosen ? 'accent' : 'secondary'}
          />
        </Row>
        {price ? <Text variant="label">{t('monthly', { price })}</Text> : null}
        <Text tone={isHeld ? 'success' : 'secondary'}>
          {isHeld ? t('current') : t(`pitch.${tier}`)}
        </Text>
      </Surface>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.control,
  },
  chosen: { backgroundColor: colors.cream },
});
