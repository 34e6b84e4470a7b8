import { QUEUE_KINDS, type QueueEntry } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { EmptyState, Loadable, Screen } from '../../design';
import { useAppNavigation, type ScreenProps } from '../../runtime';
import { pagedRows } from '../queue/pagedRows';
import { BrandReview } from './BrandReview';
import { ClaimReview } from './ClaimReview';
import { CoffeeReview } from './CoffeeReview';
import { ReportReview } from './ReportReview';
import { VenueReview } from './VenueReview';

function Review({ kind, item }: QueueEntry) {
  switch (kind) {
    case 'report':
      return <ReportReview report={item} />;
    case 'venue':
      return <VenueReview venue={item} />;
    case 'coffee':
      return <CoffeeReview coffee={item} />;
    case 'brand':
      return <BrandReview brand={item} />;
    case 'claim':
      return <ClaimReview claim={item} />;
  }
}

export function ReviewScreen({ route: { params } }: ScreenProps<'Review'>) {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const kind = QUEUE_KINDS.includes(params.kind) ? params.kind : 'report';
  const { items, failed, onRefresh } = pagedRows(
    moderationApi.useQueueInfiniteQuery(kind, { refetchOnMountOrArgChange: false }),
  );
  // Kept, so that a refresh of the queue cannot take a half-written decision away.
  const [entry, keep] = useState<QueueEntry>();
  const listed = items?.find(({ item }) => item.id === params.id);
  if (listed && listed !== entry) keep(listed);
  if (entry?.item.id === params.id) return <Review key={params.id} {...entry} />;

  return (
    <Screen title={t(`review.title.${kind}`)}>
      <Loadable data={items} failed={failed} onRetry={onRefresh}>
        {() => (
          <EmptyState
            scene="done"
            title={t('review.gone')}
            action={{ label: t('queue.title'), onPress: () => navigation.popTo('AdminQueue') }}
          />
        )}
      </Loadable>
    </Screen>
  );
}
