import { EXPORT_PHOTOS_PER_PAGE } from '@bahane/domain';
import { matches } from '../matching';
import { deleteAll, exportRows, pagesOf, readAll, type Steps } from '../runtime';
import {
  chatDigests,
  chatPhotos,
  messageOf,
  messages,
  messagesFrom,
  messageThrottles,
  photosFrom,
  withoutContent,
} from './collections';
import { reportedMessage } from './reportedMessage';

export const steps: Steps = {
  matchEnded({ db }, change, { id, memberIds }) {
    for (const memberId of memberIds) change.delete(chatDigests(db, memberId).doc(id));
  },

  async erase({ db }, memberId) {
    const ownMatches = await readAll(matches(db).where('memberIds', 'array-contains', memberId));
    for (const { id, listedFor } of ownMatches) {
      const hasReaderLeft = listedFor.some((readerId) => readerId !== memberId);
      if (hasReaderLeft) continue;
      await deleteAll(messages(db, id));
      await deleteAll(chatPhotos(db).where('channelId', '==', id));
    }
    for await (const page of pagesOf(messagesFrom(db, memberId))) {
      const batch = db.batch();
      for (const sent of page) {
        // Words can lose their author, but a photo may show them.
        const kept = sent.data().kind === 'photo' ? withoutContent(sent.data()) : sent.data();
        batch.set(sent.ref, { ...kept, senderId: null });
      }
      await batch.commit();
    }
    await deleteAll(photosFrom(db, memberId));
    await deleteAll(chatDigests(db, memberId));
    await messageThrottles(db).doc(memberId).delete();
  },

  exportData: ({ db }, memberId) => ({
    messages: exportRows(messagesFrom(db, memberId), messageOf),
    chatPhotos: exportRows(
      photosFrom(db, memberId),
      ({ webp }, message) => ({ message, webpBase64: webp.toString('base64') }),
      EXPORT_PHOTOS_PER_PAGE,
    ),
  }),

  reportTargets: { message: reportedMessage },
};
