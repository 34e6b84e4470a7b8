import {
  CHART_DAYS,
  changeOfTrend,
  DAY,
  type Analytics,
  type HoldingKind,
  type Metric,
  type Trend,
} from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  radius,
  Row,
  Section,
  space,
  Stack,
  Tappable,
  Text,
  useSurface,
} from '../../design';
import { useLanguage, useTimeText } from '../../runtime';
import { BarChart } from './BarChart';

function Change({ trend }: { trend: Trend }) {
  const { t } = useTranslation(['business', 'design']);
  const change = changeOfTrend(trend);
  if (change === null && trend.total === 0) return null;
  if (!change) {
    return (
      <Text variant="caption" tone="secondary">
        {change === null ? t('trends.new') : t('design:percent', { value: 0 })}
      </Text>
    );
  }
  const value = Math.abs(change);
  const [way, tone] = change > 0 ? (['up', 'success'] as const) : (['down', 'danger'] as const);
  return (
    <Row gap="xxs" role="img" aria-label={t(`trends.${way}`, { value })}>
      <Icon name={`trending-${way}`} size={14} tone={tone} />
      <Text variant="caption" tone={tone}>
        {t('design:percent', { value })}
      </Text>
    </Row>
  );
}

function Total({
  trend,
  selected,
  onPress,
}: {
  trend: Trend;
  selected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('business');
  const { panel, control, tones } = useSurface();
  const look = selected
    ? { backgroundColor: control, borderColor: tones.primary }
    : { backgroundColor: panel, borderColor: panel };
  return (
    <Tappable role="tab" aria-selected={selected} onPress={onPress} style={[styles.total, look]}>
      <Text variant="caption" tone="secondary">
        {t(`trends.metric.${trend.metric}`)}
      </Text>
      <Text variant="title">{trend.total.toLocaleString(useLanguage())}</Text>
      <Change trend={trend} />
    </Tappable>
  );
}

function DailyCard({ kind, since, trend }: { kind: HoldingKind; since: number; trend: Trend }) {
  const { t } = useTranslation('business');
  const time = useTimeText();
  const { metric, daily, totalBefore } = trend;
  const last = daily.length - 1;
  const [day, setDay] = useState(last);
  return (
    <Card gap="sm">
      <Row gap="xxs">
        <Stack flex role="status" aria-live="polite" aria-label={t('trends.chosenDay')}>
          <Text tone="secondary">{time.day(since + day * DAY)}</Text>
          <Text variant="heading">{t(`trends.count.${metric}`, { count: daily[day] ?? 0 })}</Text>
        </Stack>
        <IconButton
          icon="chevron-left"
          label={t('trends.dayBefore')}
          disabled={day === 0}
          onPress={() => setDay(day - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('trends.dayAfter')}
          disabled={day === last}
          onPress={() => setDay(day + 1)}
        />
      </Row>
      <BarChart
        label={t('trends.chart', { metric: t(`trends.metric.${metric}`) })}
        values={daily}
        chosen={day}
        onChoose={setDay}
        nameOf={(index) => time.format(since + index * DAY, 'shortDay')}
      />
      <Text variant="caption" tone="secondary">
        {t(metric === 'joins' ? `trends.joinsOf.${kind}` : `trends.about.${metric}`)}{' '}
        {t('trends.before', { days: CHART_DAYS, total: totalBefore })}
      </Text>
    </Card>
  );
}

export function Trends({
  kind,
  since,
  trends,
}: Omit<Analytics, 'insights'> & { kind: HoldingKind }) {
  const { t } = useTranslation('business');
  const [metric, setMetric] = useState<Metric>('views');
  const shown = trends.find((trend) => trend.metric === metric) ?? trends[0];
  return (
    <Section title={t('trends.title', { days: CHART_DAYS })}>
      <Row role="tablist" gap="xs" align="stretch" wrap>
        {trends.map((trend) => (
          <Total
            key={trend.metric}
            trend={trend}
            selected={trend === shown}
            onPress={() => setMetric(trend.metric)}
          />
        ))}
      </Row>
      {shown && <DailyCard kind={kind} since={since} trend={shown} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  total: {
    flexGrow: 1,
    minWidth: '28%',
    padding: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
});
