import { moderationOperations, Refusal, type QueueEntry } from '@bahane/domain';
import { operation } from '../runtime';
import { reportPhotos } from '../safety';
import { likelyDuplicatesOf } from '../spots';
import { countWaiting, QUEUES } from './queues';

export const countQueues = operation(moderationOperations.countQueues, ({ db }) =>
  countWaiting(db),
);

/** Like any member, a moderator does not learn who reported them. */
function seenBy(moderatorId: string, entry: QueueEntry): QueueEntry {
  if (entry.kind !== 'report' || entry.item.author?.id !== moderatorId) return entry;
  return { ...entry, item: { ...entry.item, reporter: null, detail: '' } };
}

export const listQueue = operation(
  moderationOperations.listQueue,
  async ({ db }, moderator, { kind, after }) => {
    const { rows, next } = await QUEUES[kind].list(db, after);
    return { rows: rows.map((entry) => seenBy(moderator.id, entry)), next };
  },
);

export const readReportPhoto = operation(
  moderationOperations.readReportPhoto,
  async ({ db }, _caller, { reportId }) => {
    const webp = (await reportPhotos(db).doc(reportId).get()).data()?.webp;
    if (!webp) throw new Refusal('not-found');
    return { webpBase64: webp.toString('base64') };
  },
);

export const listLikelyDuplicates = operation(
  moderationOperations.listLikelyDuplicates,
  ({ db }, _caller, venue) => likelyDuplicatesOf(db, venue),
);
