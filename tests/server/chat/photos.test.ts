import {
  chatOperations,
  DAY,
  matchingOperations,
  messageKey,
  PHOTO_BLUR_EDGE,
  safetyOperations,
} from '@bahane/domain';
import { changeProfile, photos } from '@bahane/functions/src/account';
import { chatPhotos, messages } from '@bahane/functions/src/chat/collections';
import { steps } from '@bahane/functions/src/chat/steps';
import { readAll } from '@bahane/functions/src/runtime';
import { reportPhotos } from '@bahane/functions/src/safety';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { addMatch } from '../../../dev/seed/matching';
import { addPhone } from '../../../dev/seed/notifications';
import { outcomeOf, useStage } from '../../support/stage';

const stage = useStage();
const { db, backend } = stage;
const jpeg = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'brown' } })
  .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
  .jpeg()
  .toBuffer();
let premium, free, address;

beforeEach(async () => {
  [premium, free] = [
    await stage.addMember({ tier: 'premium' }),
    await stage.addMember({ language: 'tr' }),
  ];
  address = { matchId: (await addMatch(stage, premium, free)).id, id: 'p1' };
});

const send = (sender, photo = jpeg) =>
  outcomeOf(
    stage.call(sender, chatOperations.sendPhoto, { ...address, photo: photo.toString('base64') }),
  );
const fetchAs = (reader) => stage.call(reader, chatOperations.getChatPhoto, address);
const transcript = () => readAll(messages(db, address.matchId));
const metadataOf = (base64) => sharp(Buffer.from(base64, 'base64')).metadata();

it('a Free member receives a photo once, without its metadata, and at first only as a blur', async () => {
  const phone = await addPhone(stage, free);
  await Promise.all([send(premium), send(premium)]);

  const [message, ...repeats] = await transcript();
  expect(repeats).toEqual([]);
  expect(await metadataOf(message.blur)).toMatchObject({ width: PHOTO_BLUR_EDGE });
  const { width, exif } = await metadataOf(await fetchAs(free));
  expect([width, exif]).toEqual([400, undefined]);
  expect(await phone.pushes()).toMatchObject([{ body: 'Bir fotoğraf gönderdi' }]);
});

it('sending takes a picture, a place in the chat, and a Premium that has not lapsed', async () => {
  expect(await send(premium, Buffer.from('<svg/>'))).toBe('not-a-photo');
  expect(await send(await stage.addMember({ tier: 'premium' }))).toBe('not-found');
  expect(await send(free)).toBe('premium-photos');
  stage.clock.advance(31 * DAY);
  expect(await send(premium)).toBe('premium-photos');
  expect(await transcript()).toEqual([]);
});

it('a photo has no public address, and opens only for the two, while they are matched', async () => {
  await send(premium);
  expect(await readAll(photos(db))).toEqual([]);
  expect(await outcomeOf(fetchAs(await stage.addMember({ role: 'admin' })))).toBe('not-found');
  await stage.call(premium, matchingOperations.unmatch, address);
  expect(await outcomeOf(fetchAs(free))).toBe('not-found');
});

it('a report keeps a copy of a photo that a moderator then removes', async () => {
  await send(premium);
  const targetId = messageKey(address.matchId, address.id);
  await stage.call(free, safetyOperations.report, {
    targetType: 'message',
    targetId,
    reason: 'spam',
  });
  await steps.reportTargets.message.remove(backend, targetId);
  expect(await readAll(reportPhotos(db))).toHaveLength(1);
  expect(await outcomeOf(fetchAs(free))).toBe('not-found');
});

it('a deleted member’s photo closes at once, and is erased with its blur', async () => {
  await send(premium);
  await changeProfile(backend, premium.id, () => ({ status: 'deleted' }));
  expect(await outcomeOf(fetchAs(free))).toBe('not-found');
  await steps.erase(backend, premium.id);
  expect(await readAll(chatPhotos(db))).toEqual([]);
  const [{ kind, senderId, blur }] = await transcript();
  expect([kind, senderId, blur]).toEqual(['removed', null, undefined]);
});
