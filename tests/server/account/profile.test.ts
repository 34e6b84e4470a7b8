import {
  accountOperations,
  BARRED_ADDRESS_LIFETIME,
  DAY,
  moderationOperations,
} from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { NOON, outcomeOf, useStage } from '../../support/stage';

const { createProfile, editProfile, setMood, checkIn } = accountOperations;
const stage = useStage();

const ANSWERS = {
  displayName: '  Işıl   Su ',
  birthYear: 1996,
  hadBirthday: false,
  isBarista: true,
  methods: ['aeroPress', 'pourOver'],
  tasteNotes: [],
  home: { cityId: '34', district: 'Kadıköy' },
  position: { lat: 40.98691, lng: 29.02643 },
  language: 'tr',
  acceptsTerms: true,
  hasReadPrivacyNotice: true,
};

const newcomer = async (emailVerified = true) => ({
  id: (await stage.backend.auth.createUser({ email: 'new@bahane.test', emailVerified })).uid,
});
const stored = async ({ id }) => (await stage.db.doc(`profiles/${id}`).get()).data();
const storedPhotos = async () => (await stage.db.collection('photos').get()).docs;
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'brown' } });
const base64 = async (image) => (await image.toBuffer()).toString('base64');

test('onboarding creates a tidy Profile, and a repeat changes nothing', async () => {
  const member = await newcomer();
  const profile = await stage.call(member, createProfile, { ...ANSWERS, role: 'admin' });
  expect(profile).toMatchObject({
    id: member.id,
    displayName: 'Işıl Su',
    methods: ['pourOver', 'aeroPress'],
    cell: { lat: 40.99, lng: 29.03 },
    role: 'user',
  });
  await stage.call(member, createProfile, { ...ANSWERS, birthYear: 1980 });
  expect(await stored(member)).toEqual(profile);
});

test.each([
  [{ birthYear: 2008 }, 'ok'],
  [{ birthYear: 2009, hadBirthday: true }, 'ok'],
  [{ birthYear: 2009 }, 'under-age'],
  [{ birthYear: 2010, hadBirthday: true }, 'under-age'],
  [{ birthYear: 96 }, 'unlikely-year'],
  [{ displayName: ' a ' }, 'invalid-input'],
  [{ methods: [] }, 'invalid-input'],
  [{ home: { cityId: '99', district: null } }, 'invalid-input'],
  [{ home: { cityId: '06', district: 'Kadıköy' } }, 'invalid-input'],
  [{ acceptsTerms: false }, 'invalid-input'],
  [{ hasReadPrivacyNotice: false }, 'invalid-input'],
])('onboarding in 2027 with %j: %s', async (changes, outcome) => {
  expect(
    await outcomeOf(stage.call(await newcomer(), createProfile, { ...ANSWERS, ...changes })),
  ).toBe(outcome);
});

test('an account without a proven address gets no Profile', async () => {
  expect(await outcomeOf(stage.call(await newcomer(false), createProfile, ANSWERS))).toBe(
    'signed-out',
  );
});

test('deleting a suspended account is no way back in', async () => {
  const first = await newcomer();
  await stage.call(first, createProfile, ANSWERS);
  await changeProfile(stage.backend, first.id, () => ({ status: 'suspended' }));
  await stage.call(first, moderationOperations.deleteAccount, {});

  const again = await newcomer();
  expect(await outcomeOf(stage.call(again, createProfile, ANSWERS))).toBe('suspended');
  stage.clock.advance(BARRED_ADDRESS_LIFETIME);
  expect(await outcomeOf(stage.call(again, createProfile, ANSWERS))).toBe('ok');
});

test('an edit changes what it names, but never the birth year, the role or the position', async () => {
  const member = await stage.addMember();
  await stage.call(member, editProfile, {
    paused: true,
    birthYear: 1950,
    role: 'admin',
    cell: { lat: 1, lng: 1 },
  });
  expect(await stored(member)).toEqual({ ...member, paused: true });
});

test('a photo is turned upright, resized and stripped; the one it replaces is deleted', async () => {
  const member = await stage.addMember();
  const photo = await base64(
    picture(2160, 1080)
      .jpeg()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '41/1 0/1 0/1' } }),
  );
  await stage.call(member, editProfile, { photo });
  await stage.call(member, editProfile, { photo });
  await stage.call(member, editProfile, { displayName: 'Ada' });

  const photos = await storedPhotos();
  expect(photos.map(({ id }) => id)).toEqual([(await stored(member)).photoId]);
  const metadata = await sharp(photos[0].data().full).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width: 540, height: 1080 });
  expect(metadata.exif).toBeUndefined();

  await stage.call(member, editProfile, { photo: null });
  expect(await storedPhotos()).toEqual([]);
});

test.each([
  ['text', () => btoa('not a picture')],
  ['a drawing', () => btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a cut-off file', async () => (await base64(picture(900, 900).png())).slice(0, 400)],
  ['a picture of too many pixels', () => base64(picture(2000, 2000).jpeg())],
])('%s is no photo', async (_, make) => {
  const member = await stage.addMember();
  expect(await outcomeOf(stage.call(member, editProfile, { photo: await make() }))).toBe(
    'not-a-photo',
  );
});

test('a mood is stamped with the server’s time, and can be cleared', async () => {
  const member = await stage.addMember();
  await stage.call(member, setMood, { mood: 'curious' });
  expect(await stored(member)).toMatchObject({ mood: 'curious', moodSetAt: NOON });
  await stage.call(member, setMood, { mood: null });
  expect(await stored(member)).toMatchObject({ mood: null, moodSetAt: null });
});

test('a move within one grid cell writes nothing', async () => {
  const member = await stage.addMember({ position: { lat: 41.001, lng: 29.001 } });
  const { writes } = await stage.meter.measure(() =>
    stage.call(member, checkIn, { position: { lat: 41.004, lng: 28.997 } }),
  );
  expect(writes).toBe(0);
});

test('the cell changes six times a day, and can always be withdrawn', async () => {
  const member = await stage.addMember();
  const moveTo = async (position) => {
    await stage.call(member, checkIn, { position });
    return (await stored(member)).cell?.lng;
  };
  for (const lng of [27, 28, 29, 30, 31, 32]) expect(await moveTo({ lat: 40, lng })).toBe(lng);
  expect(await moveTo({ lat: 40, lng: 33 })).toBe(32);
  expect(await moveTo(null)).toBeUndefined();

  stage.clock.advance(DAY);
  expect(await moveTo({ lat: 40, lng: 33 })).toBe(33);
  expect((await stored(member)).lastActiveAt).toBe(NOON + DAY);
});

test('only an active member is admitted', async () => {
  const callers = [
    null,
    { id: 'nobody' },
    await stage.addMember({ status: 'suspended' }),
    await stage.addMember({ status: 'deleted' }),
  ];
  const outcomes = callers.map((caller) => outcomeOf(stage.call(caller, checkIn, {})));
  expect(await Promise.all(outcomes)).toEqual([
    'signed-out',
    'no-profile',
    'suspended',
    'signed-out',
  ]);
});
