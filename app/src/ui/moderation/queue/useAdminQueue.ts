import { QUEUE_KINDS, type QueueKind } from '@bahane/domain';
import { useState } from 'react';
import { moderationApi } from '../../../core/moderation';
import { pagedRows } from './pagedRows';

export function useAdminQueue() {
  const [kind, setKind] = useState<QueueKind>('report');
  const { data: counts, refetch: recount } = moderationApi.useQueueCountsQuery({});
  const rows = pagedRows(moderationApi.useQueueInfiniteQuery(kind));
  return {
    kind,
    // The list is fetched afresh, and its count must agree with it.
    setKind: (chosen: QueueKind) => {
      setKind(chosen);
      void recount();
    },
    counts,
    otherWithWork: QUEUE_KINDS.find((other) => other !== kind && counts?.[other]),
    list: { ...rows, onRefresh: () => Promise.all([rows.onRefresh(), recount()]) },
  };
}
