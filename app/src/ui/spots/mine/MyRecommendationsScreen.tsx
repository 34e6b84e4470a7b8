import { useTranslation } from 'react-i18next';
import { ownVenueSubmissions, spotsApi } from '../../../core/spots';
import { EmptyState, Notice, PagedList, Screen, Section, Stack } from '../../design';
import { pagingOf, useAppNavigation, useLive } from '../../runtime';
import { VenueCard } from '../VenueRow';
import { AddedVenues } from './AddedVenues';

export function MyRecommendationsScreen() {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const list = spotsApi.useMyRecommendationsInfiniteQuery(undefined);
  const { data: submissions = [] } = useLive(ownVenueSubmissions);
  const items = list.data?.pages.flatMap((page) => page.recommendations);
  const explore = {
    label: t('mine.explore'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Spots' }),
  };

  return (
    <Screen title={t('mine.title')} scroll={false}>
      <PagedList
        {...pagingOf(list)}
        items={items}
        keyOf={({ venue }) => venue.id}
        renderItem={(recommendation) => <VenueCard {...recommendation} />}
        header={
          submissions.length > 0 && (
            <Stack gap="lg">
              <AddedVenues submissions={submissions} />
              <Section title={t('mine.recommended')} />
            </Stack>
          )
        }
        empty={
          submissions.length > 0 ? (
            <Notice icon="heart" message={t('mine.emptyMessage')} action={explore} />
          ) : (
            <EmptyState
              scene="location"
              title={t('mine.emptyTitle')}
              message={t('mine.emptyMessage')}
              action={explore}
            />
          )
        }
      />
    </Screen>
  );
}
