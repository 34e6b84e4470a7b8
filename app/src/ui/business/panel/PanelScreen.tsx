import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { pick } from 'es-toolkit/object/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi } from '../../../core/business';
import {
  Button,
  Chip,
  ChipBar,
  EmptyState,
  IconButton,
  Loadable,
  Pending,
  Row,
  Screen,
  Section,
} from '../../design';
import { PushPrompt } from '../../notifications';
import { useAppNavigation, type ScreenProps } from '../../runtime';
import { Insights } from '../analytics/Insights';
import { Trends } from '../analytics/Trends';
import { ClaimCard } from '../claims/ClaimCard';
import { PageCard } from './PageCard';
import { usePanel, type OwnPage } from './usePanel';

function PagePicker({ pages, chosen }: { pages: OwnPage[]; chosen?: OwnPage }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  // The page that the panel opened on comes first, where it can be seen.
  const [firstId] = useState(chosen?.id);
  return (
    <ChipBar>
      <Row gap="xs" role="radiogroup" aria-label={t('panel.pages')}>
        {sortBy(pages, [({ id }) => id !== firstId]).map(({ kind, id, name }) => (
          <Chip
            key={id}
            role="radio"
            icon={kind === 'venue' ? 'cup' : 'bag'}
            label={name}
            selected={id === chosen?.id}
            onPress={() => navigation.setParams({ holdingId: id })}
          />
        ))}
      </Row>
    </ChipBar>
  );
}

export function PanelScreen({ route }: ScreenProps<'Business'>) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { isReady, pending, pages, chosen, openClaims } = usePanel(route.params?.holdingId);
  const analytics = businessApi.useAnalyticsQuery(
    chosen ? pick(chosen, ['kind', 'id']) : skipToken,
  );
  const find = {
    icon: 'plus',
    label: t('find.title'),
    onPress: () => navigation.navigate('FindHolding'),
  } as const;
  const eventsButton = (
    <Button
      variant="text"
      icon="calendar"
      label={t('hosting.title')}
      onPress={() => navigation.navigate('HostedEvents')}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={(chosen ?? openClaims[0]) && <IconButton {...find} />}
      toolbar={pages.length > 1 && <PagePicker pages={pages} chosen={chosen} />}
      onRefresh={chosen && analytics.refetch}
    >
      {!isReady && <Pending {...pending} />}
      {isReady && !chosen && openClaims.length === 0 && (
        <EmptyState
          scene="location"
          title={t('panel.emptyTitle')}
          message={t('panel.emptyMessage')}
          action={{ ...find, icon: 'search' }}
        >
          {eventsButton}
        </EmptyState>
      )}
      {isReady && openClaims.length > 0 && (
        <Section title={t('panel.claims')}>
          {openClaims.map((claim) => (
            <ClaimCard key={claim.id} claim={claim} />
          ))}
          <PushPrompt kind="review" reason={t('claim.pushReason')} dismissible />
          {!chosen && eventsButton}
        </Section>
      )}
      {isReady && chosen && (
        <>
          <PageCard key={chosen.id} page={chosen} />
          <Loadable
            data={analytics.currentData}
            failed={analytics.isError}
            onRetry={analytics.refetch}
          >
            {({ since, trends, insights }) => (
              <>
                <Trends kind={chosen.kind} since={since} trends={trends} />
                <Insights insights={insights} />
              </>
            )}
          </Loadable>
        </>
      )}
    </Screen>
  );
}
