import { chatOperations, messageKey, Refusal } from '@bahane/domain';
import { matches } from '../matching';
import { operation } from '../runtime';
import { chatPhotos } from './collections';

export const getChatPhoto = operation(
  chatOperations.getChatPhoto,
  async ({ db }, caller, { matchId, id }) => {
    const readerIds = (await matches(db).doc(matchId).get()).data()?.listedFor ?? [];
    if (!readerIds.includes(caller.id)) throw new Refusal('not-found');

    const photo = (await chatPhotos(db).doc(messageKey(matchId, id)).get()).data();
    // A deleted member's photos close at once, before the job erases them.
    if (!photo || !readerIds.includes(photo.senderId)) throw new Refusal('not-found');
    return photo.webp.toString('base64');
  },
);
