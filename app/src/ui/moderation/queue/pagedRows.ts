import type { ModerationPage } from '@bahane/domain';
import { pagingOf } from '../../runtime';

type Paging = Parameters<typeof pagingOf>[0];

interface PagedQuery<Row> extends Paging {
  currentData?: { pages: ModerationPage<Row>[] };
}

export function pagedRows<Row>(query: PagedQuery<Row>) {
  return { ...pagingOf(query), items: query.currentData?.pages.flatMap(({ rows }) => rows) };
}
