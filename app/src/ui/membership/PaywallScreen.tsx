import { FREE_INVITES_PER_DAY, FREE_PROFILES_PER_DAY, PAID_TIERS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Brewer, Button, Notice, Row, Screen, Stack, Text, useIsNarrow } from '../design';
import { useAppNavigation, useIsOnline, type ScreenProps } from '../runtime';
import { Comparison } from './Comparison';
import { PlanCard } from './PlanCard';
import { TIER_FOR_REASON, usePaywall } from './usePaywall';

const LIMITS = { invites: FREE_INVITES_PER_DAY, profiles: FREE_PROFILES_PER_DAY };

export function PaywallScreen({ route: { params } }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation(['membership', 'account']);
  const navigation = useAppNavigation();
  // A link can name any reason.
  const reason = Object.hasOwn(TIER_FOR_REASON, params?.reason ?? '') ? params?.reason : undefined;
  const paywall = usePaywall(reason);
  const hasRoom = !useIsNarrow();

  return (
    <Screen modal title={t('title')} footer={<Checkout {...paywall} />}>
      <Row gap="md">
        <Text role="heading" variant="title" flex>
          {t(`reason.${reason ?? 'none'}`, LIMITS)}
        </Text>
        {hasRoom && <Brewer method={paywall.chosen === 'business' ? 'espresso' : 'pourOver'} />}
      </Row>
      <Stack role="radiogroup" aria-label={t('title')} gap="xs">
        {PAID_TIERS.map((tier) => (
          <PlanCard
            key={tier}
            tier={tier}
            price={paywall.priceOf(tier)}
            isHeld={tier === paywall.held}
            isChosen={tier === paywall.chosen}
            onPress={() => paywall.choose(tier)}
          />
        ))}
      </Stack>
      <Comparison chosen={paywall.chosen} />
      <Stack gap="xs">
        <Text tone="secondary">{t('renewalTerms')}</Text>
        <Button
          variant="tonal"
          label={t('restore')}
          busy={paywall.isRestoring}
          onPress={paywall.restore}
        />
        <Row wrap justify="center">
          {(['terms', 'privacy'] as const).map((page) => (
            <Button
              key={page}
              compact
              variant="text"
              label={t(`account:legal.${page}`)}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </Row>
      </Stack>
    </Screen>
  );
}

function Checkout(paywall: ReturnType<typeof usePaywall>) {
  const { t } = useTranslation(['membership', 'design']);
  const isOnline = useIsOnline();
  const price = paywall.priceOf(paywall.chosen);
  return (
    <>
      {paywall.notice ? <Notice tone="warning" message={paywall.notice} /> : null}
      {paywall.hasNoPrices && (
        <Notice
          tone="warning"
          message={t('noPrices')}
          action={{ label: t('design:retry'), onPress: paywall.reloadPrices }}
        />
      )}
      {paywall.chosen === paywall.held ? (
        <Button icon="external-link" label={t('manage')} onPress={paywall.manage} />
      ) : (
        <Button
          label={t('buy', { tier: t(`tier.${paywall.chosen}`) })}
          disabled={!price || !isOnline}
          busy={paywall.isBuying}
          onPress={paywall.buy}
        />
      )}
      {price ? (
        <Text variant="caption" tone="secondary" align="center">
          {t('renews', { price })}
        </Text>
      ) : null}
    </>
  );
}
