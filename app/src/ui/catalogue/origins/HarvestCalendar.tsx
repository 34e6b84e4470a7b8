import { isHarvestMonth, toIstanbulClock, type Origin } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, colors, radius, Row, space, Stack, Text } from '../../design';
import { useNow } from '../../runtime';

export function HarvestCalendar({ harvest }: Pick<Origin, 'harvest'>) {
  const { t } = useTranslation('catalogue');
  const thisMonth = toIstanbulClock(useNow()).getMonth() + 1;
  const months = t('origin.months').split(' ');
  return (
    <Card gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Stack>
          <Text tone="secondary">{t('origin.harvest')}</Text>
          <Text variant="subheading">
            {months[harvest.from - 1]} – {months[harvest.to - 1]}
          </Text>
        </Stack>
        {isHarvestMonth(harvest, thisMonth) && (
          <Badge tone="success" icon="sun" label={t('origin.harvestNow')} />
        )}
      </Row>
      <Row aria-hidden gap="xxs">
        {months.map((name, at) => (
          <Stack key={name} flex gap="xxs">
            <View style={[styles.month, isHarvestMonth(harvest, at + 1) && styles.picking]} />
            <Text
              variant="caption"
              align="center"
              tone={at + 1 === thisMonth ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.3}
            >
              {name[0]}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.hairline },
  picking: { backgroundColor: colors.accent },
});
