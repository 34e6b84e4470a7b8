import { FREE_INVITES_PER_DAY, FREE_PROFILES_PER_DAY, PAID_TIERS, type Tier } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Icon, Notice, Row, Screen, Segmented, Text } from '../design';
import type { ScreenProps } from '../runtime';
import { usePaywall } from './usePaywall';

const LIMITS = { invites: FREE_INVITES_PER_DAY, profiles: FREE_PROFILES_PER_DAY };

export function PaywallScreen({ route: { params } }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('membership');
  const paywall = usePaywall(params?.reason);
  const price = paywall.priceOf(paywall.chosen);
  const footer = (
    <>
      {paywall.notice ? <Notice message={paywall.notice} /> : null}
      {paywall.isStoreClosed && <Notice tone="warning" message={t('storeClosed')} />}
      <Button
        label={t('buy', { tier: t(`tier.${paywall.chosen}`) })}
        disabled={!price || paywall.isHeld}
        busy={paywall.isBuying}
        onPress={paywall.buy}
      />
      <Button
        variant="text"
        label={t('restore')}
        busy={paywall.isRestoring}
        onPress={paywall.restore}
      />
    </>
  );

  return (
    <Screen modal title={t('title')} footer={footer}>
      <Text variant="heading">{t(`reason.${params?.reason ?? 'none'}`, LIMITS)}</Text>
      <Segmented
        options={PAID_TIERS.map((value) => ({ value, label: t(`tier.${value}`) }))}
        value={paywall.chosen}
        onChange={paywall.choose}
      />
      <TierCard tier={paywall.chosen} price={price} held={paywall.held} />
      <TierCard tier="free" held={paywall.held} />
    </Screen>
  );
}

function TierCard({ tier, price, held }: { tier: Tier; price?: string; held: Tier }) {
  const { t } = useTranslation('membership');
  return (
    <Card gap="sm" glow={tier !== 'free'}>
      <Row gap="xs" wrap>
        <Text variant="heading" flex>
          {t(`tier.${tier}`)}
        </Text>
        {price ? <Text variant="subheading">{t('monthly', { price })}</Text> : null}
        {tier === held && <Badge label={t('current')} />}
      </Row>
      {t(`perks.${tier}`, { ...LIMITS, returnObjects: true }).map((perk) => (
        <Row key={perk} gap="xs">
          <Icon name="check" size={16} tone="accent" />
          <Text flex>{perk}</Text>
        </Row>
      ))}
    </Card>
  );
}
