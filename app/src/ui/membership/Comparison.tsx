import {
  FREE_INVITES_PER_DAY,
  FREE_PROFILES_PER_DAY,
  includesTier,
  TIERS,
  type Tier,
} from '@bahane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, colors, Icon, Row, space, Text } from '../design';

const ALLOWANCES = [
  ['invites', FREE_INVITES_PER_DAY],
  ['profiles', FREE_PROFILES_PER_DAY],
] as const;

/** Each with the lowest tier that has it. */
const FEATURES = [
  ['community', 'free'],
  ['filters', 'premium'],
  ['earlyAccess', 'premium'],
  ['photos', 'premium'],
  ['noAds', 'premium'],
  ['panel', 'business'],
  ['eventTypes', 'business'],
  ['analytics', 'business'],
  ['featured', 'business'],
] as const;

export function Comparison({ chosen }: { chosen: Tier }) {
  const { t } = useTranslation('membership');
  const line = (
    label: string,
    cell: (tier: Tier) => ReactNode,
    role: 'cell' | 'columnheader' = 'cell',
  ) => (
    <Row key={label} role="row" align="stretch">
      <Text role="rowheader" flex maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
      {TIERS.map((tier) => (
        <View key={tier} role={role} style={[styles.cell, tier === chosen && styles.chosen]}>
          {cell(tier)}
        </View>
      ))}
    </Row>
  );
  const spoken = (tier: Tier, words: string, shown: ReactNode) => (
    <View accessible role="img" aria-label={`${t(`tier.${tier}`)}: ${words}`}>
      {shown}
    </View>
  );

  return (
    <Card padded={false}>
      <View role="table">
        {line(
          t('compare'),
          (tier) => (
            <Text variant="caption" maxFontSizeMultiplier={1}>
              {t(`tier.${tier}`)}
            </Text>
          ),
          'columnheader',
        )}
        {ALLOWANCES.map(([name, limit]) =>
          line(t(`feature.${name}`), (tier) =>
            tier === 'free'
              ? spoken(tier, String(limit), <Text variant="label">{limit}</Text>)
              : spoken(
                  tier,
                  t('unlimited'),
                  <Text variant="heading" tone="accent">
                    ∞
                  </Text>,
                ),
          ),
        )}
        {FEATURES.map(([name, from]) =>
          line(t(`feature.${name}`), (tier) =>
            includesTier(tier, from)
              ? spoken(tier, t('included'), <Icon name="check" size={18} tone="accent" />)
              : spoken(tier, t('notIncluded'), <Icon name="minus" size={14} tone="secondary" />),
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: space.md, paddingVertical: space.sm },
  cell: { width: 58, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: colors.control },
});
