import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi, type MyEventsPeriod } from '../../core/events';
import { Segmented } from '../design';
import { pagingOf } from '../runtime';
import { useEventPages } from './useEventPages';

const PERIODS: MyEventsPeriod[] = ['upcoming', 'past'];

/** A list of the member's own events as PagedList takes it, under the choice of upcoming or past. */
export function useEventsByPeriod(endpoint: 'myEvents' | 'hostedEvents') {
  const { t } = useTranslation('events');
  const [period, setPeriod] = useState<MyEventsPeriod>('upcoming');
  const query = eventsApi.endpoints[endpoint].useInfiniteQuery(period);
  const items = useEventPages(query.currentData?.pages);
  const options = PERIODS.map((value) => ({ value, label: t(`mine.${value}`) }));
  const header = <Segmented options={options} value={period} onChange={setPeriod} />;
  return { period, list: { ...pagingOf(query), items, header } };
}
