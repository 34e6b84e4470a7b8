import { CHART_DAYS, SMALLEST_CUSTOMER_GROUP, type CustomerInsights } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import {
  Card,
  colors,
  Icon,
  Meter,
  noteColors,
  Notice,
  Row,
  Section,
  Stack,
  Text,
  type IconName,
} from '../../design';

interface Share {
  label: string;
  size: number;
  icon?: IconName;
  color?: string;
}

function Breakdown({
  title,
  shares,
  visitors,
}: {
  title: string;
  shares: Share[];
  visitors: number;
}) {
  const { t } = useTranslation(['business', 'design']);
  return (
    <Card gap="sm" aria-label={title}>
      <Text variant="label">{title}</Text>
      {shares.length === 0 && (
        <Text tone="secondary">{t('insights.noGroup', { least: SMALLEST_CUSTOMER_GROUP })}</Text>
      )}
      {shares.map(({ label, size, icon, color = colors.accent }) => (
        <Stack key={label} gap="xxs" accessible>
          <Row gap="xs">
            {icon && <Icon name={icon} size={16} tone="secondary" />}
            <Text flex>{label}</Text>
            <Text variant="label">
              {t('design:percent', { value: Math.round((100 * size) / visitors) })}
            </Text>
          </Row>
          <Meter share={size / visitors} color={color} />
        </Stack>
      ))}
    </Card>
  );
}

export function Insights({ insights }: { insights: CustomerInsights | null }) {
  const { t } = useTranslation(['business', 'design']);
  const least = SMALLEST_CUSTOMER_GROUP;
  if (!insights) {
    return (
      <Section title={t('insights.title')}>
        <Notice icon="users" message={t('insights.tooFew', { least })} />
      </Section>
    );
  }

  const { visitors, methods, notes, moods } = insights;
  return (
    <Section
      title={t('insights.title')}
      hint={t('insights.visitors', { visitors, days: CHART_DAYS })}
    >
      <Breakdown
        title={t('insights.methods')}
        visitors={visitors}
        shares={methods.map(({ trait, size }) => ({
          size,
          label: t(`design:method.${trait}`),
          icon: trait,
        }))}
      />
      <Breakdown
        title={t('insights.notes')}
        visitors={visitors}
        shares={notes.map(({ trait, size }) => ({
          size,
          label: t(`design:note.${trait}`),
          color: noteColors[trait],
        }))}
      />
      <Breakdown
        title={t('insights.moods')}
        visitors={visitors}
        shares={moods.map(({ trait, size }) => ({
          size,
          label: t(`design:mood.${trait}`),
          icon: trait,
        }))}
      />
      <Notice icon="shield" message={t('insights.privacy', { least })} />
    </Section>
  );
}
