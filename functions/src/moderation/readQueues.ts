import { moderationOperations, Refusal } from '@bahane/domain';
import { operation } from '../runtime';
import { reportPhotos } from '../safety';
import { countWaiting, QUEUES } from './queues';

export const countQueues = operation(moderationOperations.countQueues, ({ db }) =>
  countWaiting(db),
);

export const listQueue = operation(
  moderationOperations.listQueue,
  ({ db }, _caller, { kind, after }) => QUEUES[kind].list(db, after),
);

export const readReportPhoto = operation(
  moderationOperations.readReportPhoto,
  async ({ db }, _caller, { reportId }) => {
    const photo = (await reportPhotos(db).doc(reportId).get()).data();
    if (!photo) throw new Refusal('not-found');
    return { webpBase64: photo.webp.toString('base64') };
  },
);
