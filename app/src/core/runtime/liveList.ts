import type { UseCase } from './context';
import { liveQuery } from './liveQuery';
import type { DocumentQuery } from './ports';

interface ListHead<Row> {
  rows: Row[];
  hasMore: boolean;
}

/** Listens to the head of a list of any length. */
export function liveList<Row>(
  name: string,
  firstSize: number,
  queryOf: (memberId: string) => Omit<DocumentQuery, 'limit'>,
) {
  const head = liveQuery<ListHead<Row>>(
    name,
    (listener, { documents, memberId, limit = firstSize }) =>
      documents.watchList<Row>(
        { ...queryOf(memberId), limit },
        { ...listener, next: (rows) => listener.next({ rows, hasMore: rows.length === limit }) },
      ),
  );

  /** A longer head is read afresh, so it doubles: the whole list then costs twice its length. */
  const extend: UseCase = (dispatch, getState) => {
    const { data } = head.select(getState());
    if (data?.hasMore) dispatch(head.limitTo(2 * data.rows.length));
  };

  return { ...head, extend };
}
