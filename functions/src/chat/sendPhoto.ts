import { chatOperations, includesTier, messageKey, PHOTO_BLUR_EDGE, Refusal } from '@bahane/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { encodePhoto } from '../account';
import { readActiveMatch } from '../matching';
import { readTier } from '../membership';
import { commitIfUnchanged, operation } from '../runtime';
import { recordAndPush } from './announceMessage';
import { chatPhotos, messages, type StoredMessage } from './collections';

async function blurOf(webp: Buffer) {
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(webp).metadata();
  const blur = await sharp(webp)
    .resize(PHOTO_BLUR_EDGE, PHOTO_BLUR_EDGE, { fit: 'inside' })
    .webp()
    .toBuffer();
  return { blur: blur.toString('base64'), aspectRatio: width / height };
}

export const sendPhoto = operation(
  chatOperations.sendPhoto,
  async (backend, caller, { matchId, id, photo }) => {
    const { db, clock } = backend;
    const [match, tier] = await Promise.all([
      readActiveMatch(db, matchId, caller.id),
      readTier(backend, caller.id),
    ]);
    if (!match) throw new Refusal('not-found');
    if (!includesTier(tier, 'premium')) throw new Refusal('premium-photos');

    const { full, thumb } = await encodePhoto(photo);
    const preview = await blurOf(thumb);
    const origin = { senderId: caller.id, channelId: matchId };
    await commitIfUnchanged(db, async (change) => {
      const ref = messages(db, matchId).doc(id);
      if (await change.read(ref)) return;
      const message: StoredMessage = {
        kind: 'photo',
        ...preview,
        ...origin,
        clientId: id,
        sentAt: Timestamp.fromMillis(clock.now()),
      };
      change.set(ref, message);
      change.set(chatPhotos(db).doc(messageKey(matchId, id)), { ...origin, webp: full });
      await recordAndPush(backend, change, match, message);
    });
  },
);
