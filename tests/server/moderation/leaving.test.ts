import { selectChats } from '@bahane/app/src/core/chat';
import {
  accountOperations,
  catalogueOperations,
  chatOperations,
  DAY,
  ERASURE_DELAY,
  eventsOperations,
  EXPORT_PAGE_SIZE,
  EXPORT_PHOTOS_PER_PAGE,
  exportFileOf,
  matchingOperations,
  membershipOperations,
  moderationOperations,
  safetyOperations,
  spotsOperations,
  type Match,
} from '@bahane/domain';
import { eraseDeletedMembers } from '@bahane/functions/src/moderation/eraseDeletedMembers';
import { readApprovedVenue } from '@bahane/functions/src/spots';
import { noop, range, uniq } from 'es-toolkit';
import { WriteBatch } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { emailOf } from '../../../dev/seed/account';
import { addMessages } from '../../../dev/seed/chat';
import { addMatch } from '../../../dev/seed/matching';
import { addVenue } from '../../../dev/seed/spots';
import { openPhone } from '../../support/phone';
import { outcomeOf, useStage } from '../../support/stage';
import { communityOn, inventPhoto } from './community';
import { addEntangledPair } from './entangled';
import { placesHolding } from './traces';

const stage = useStage();
const { call } = stage;
const { profileOf, queue, report, resolve, submitVenue, suggestCoffee } = communityOn(stage);
const { deleteAccount, exportData } = moderationOperations;
const tracesOf = ({ id, displayName, photoId, phone }) => [
  id,
  displayName,
  emailOf(id),
  photoId,
  phone.token,
];

async function exportOf(member) {
  const parts = [];
  const file = exportFileOf((after) => call(member, exportData, { after }), stage.now());
  await file.write((text) => parts.push(text));
  return JSON.parse(parts.join(''));
}

/** A member who has left a mark in every context. */
async function addLeaver() {
  const world = await addEntangledPair(stage);
  const { a: leaver, b: friend, admin, venueId } = world;
  const [blocked, blocker, admirer] = await Promise.all([
    stage.addMember(),
    stage.addMember(),
    stage.addMember(),
  ]);
  const invite = (from, { id }) =>
    call(from, matchingOperations.sendInvite, { memberId: id, message: 'Kahve?' });

  await call(admin, matchingOperations.dealCards, {});
  await call(admin, matchingOperations.saveSkips, { skipped: [leaver.id] });
  await Promise.all([
    invite(admirer, leaver),
    invite(leaver, friend),
    call(leaver, safetyOperations.blockMember, { memberId: blocked.id }),
    call(blocker, safetyOperations.blockMember, { memberId: leaver.id }),
    call(leaver, matchingOperations.setNewcomerNotice, { wanted: true }),
    call(leaver, membershipOperations.redeemPurchase, {
      store: 'apple',
      token: `fake:1:premium:${stage.now() + DAY}`,
    }),
    submitVenue(leaver, 'Telve'),
    suggestCoffee(leaver, 2),
    addVenue(stage, { name: 'Cezve', ownerId: leaver.id, featuredUntil: stage.now() + DAY }),
    report(friend, 'member', leaver.id, 'Zümrüt reklam yapıyor'),
  ]);
  const { matchId } = await invite(friend, leaver);
  const match = (await stage.db.doc(`matches/${matchId}`).get()).data() as Match;
  await world.host(leaver, 4, [match.id]);
  await call(leaver, chatOperations.sendPhoto, {
    matchId: match.id,
    id: 'photo',
    photo: await inventPhoto(),
  });
  const [message] = await addMessages(stage, match, [
    { senderId: leaver.id, text: 'Yarın görüşürüz', sentAt: Date.now() + DAY },
  ]);

  await resolve(admin, (await queue(admin, 'report'))[0], 'warn', {
    reason: 'Zümrüt, reklam yapma.',
  });
  await Promise.all([
    report(friend, 'message', `${match.id}_${message?.id}`),
    report(friend, 'tip', `${venueId}_${leaver.id}`),
    report(friend, 'venue', venueId),
    report(leaver, 'member', blocked.id, 'Ben Zümrüt'),
  ]);
  await stage.runJobs();
  return { ...world, leaver, friend, blocker };
}

async function expectErased({ leaver, friend, admin, venueId, festival }) {
  const aboutLeaver = (await queue(admin, 'report')).filter(({ canBarAddress }) => canBarAddress);
  expect(aboutLeaver.map(({ targetType }) => targetType).sort()).toEqual(['message', 'tip']);
  for (const filed of aboutLeaver) await resolve(admin, filed, 'dismiss');
  expect(await placesHolding(stage, tracesOf(leaver))).toEqual([]);
  expect(await readApprovedVenue(stage.db, venueId)).toMatchObject({ recommendCount: 1 });
  expect((await stage.db.doc(`events/${festival.id}`).get()).get('attendeeIds')).toEqual([
    admin.id,
    friend.id,
  ]);
  const stillOpen = await queue(admin, 'report');
  expect(stillOpen.map(({ targetType }) => targetType).sort()).toEqual(['member', 'venue']);
  const phone = await openPhone(stage, friend);
  expect(await phone.until(selectChats)).toMatchObject([
    { partner: null, last: { excerpt: 'Yarın görüşürüz' } },
  ]);
}

test('a member exports all that is theirs, vanishes at once on deletion, and is then erased', async () => {
  const world = await addLeaver();
  const { leaver, friend, blocker, venueId, coffeeId, festival } = world;

  const text = JSON.stringify(await exportOf(leaver));
  const own = [
    emailOf(leaver.id),
    'Kahve?',
    'Yarın görüşürüz',
    'Filtre molası',
    'Filtresi harika',
    'Telve',
    'Guji 2',
    'Ben Zümrüt',
    'reklam yapma',
  ];
  expect(own.filter((fact) => !text.includes(fact))).toEqual([]);
  const secrets = [emailOf(friend.id), blocker.id, 'reklam yapıyor', leaver.phone.token];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  const holders = await placesHolding(stage, tracesOf(leaver));
  expect(uniq(holders.map((path) => path.split('/')[0])).length).toBeGreaterThan(25);

  await call(leaver, deleteAccount, {});
  await call(leaver, deleteAccount, {});
  expect(await outcomeOf(call(leaver, accountOperations.setMood, { mood: null }))).toBe(
    'signed-out',
  );
  expect(await outcomeOf(call(leaver, exportData, {}))).toBe('signed-out');
  expect((await stage.backend.auth.getUsers([{ email: emailOf(leaver.id) }])).users).toEqual([]);
  const seen = await Promise.all([
    call(friend, matchingOperations.dealCards, {}),
    call(friend, spotsOperations.listTips, { venueId }),
    call(friend, catalogueOperations.listCoffeePeople, { coffeeId }),
    call(friend, eventsOperations.listVenueEvents, { venueId }),
    call(friend, eventsOperations.listAttendees, { eventId: festival.id }),
  ]);
  expect(JSON.stringify(seen)).not.toContain(leaver.id);
  expect(await friend.phone.pushes()).toContainEqual(
    expect.objectContaining({ kind: 'eventChange' }),
  );

  stage.clock.advance(ERASURE_DELAY);
  await Promise.all([stage.runJobs(), stage.runJobs()]);
  await expectErased(world);
});

test('an erasure that is killed again and again still ends with nothing left', async () => {
  const world = await addLeaver();
  await call(world.leaver, deleteAccount, {});
  stage.clock.advance(ERASURE_DELAY);

  const { commit } = WriteBatch.prototype;
  let commitsLeft = 0;
  const dying = vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function (
    this: WriteBatch,
  ) {
    return commitsLeft-- > 0 ? commit.call(this) : Promise.reject(new Error('Killed'));
  });
  let runs = 0;
  while ((await profileOf(world.leaver)) && runs < 100) {
    commitsLeft = ++runs;
    await eraseDeletedMembers(stage.backend).catch(noop);
  }
  dying.mockRestore();

  expect(runs).toBeGreaterThan(5);
  await expectErased(world);
});

test('a suspended member, and one who never finished onboarding, can export and delete', async () => {
  const suspended = await stage.addMember({ status: 'suspended' });
  const newcomer = await stage.backend.auth.createUser({ uid: 'new', email: emailOf('new') });
  for (const id of [suspended.id, newcomer.uid]) {
    expect(await exportOf({ id })).toMatchObject({ email: emailOf(id) });
    await call({ id }, deleteAccount, {});
  }
  expect((await stage.backend.auth.listUsers()).users).toEqual([]);
});

test('a history longer than a reply is exported whole and in order', async () => {
  const [ada, bora] = await Promise.all([stage.addMember(), stage.addMember()]);
  const lines = range(2 * EXPORT_PAGE_SIZE + 1).map((sentAt) => ({
    senderId: ada.id,
    text: `${sentAt}`,
    sentAt,
  }));
  await addMessages(stage, await addMatch(stage, ada, bora), lines);
  expect((await call(ada, exportData, {})).sections.messages).toHaveLength(EXPORT_PAGE_SIZE);
  expect(await exportOf(ada)).toMatchObject({
    messages: lines.map((line) => ({ ...line, sentAt: new Date(line.sentAt).toISOString() })),
    matches: [{ status: 'active' }],
    chatPhotos: [],
  });

  const after = [{ heading: 'matches', path: `profiles/${bora.id}` }];
  expect(await outcomeOf(call(ada, exportData, { after }))).toBe('invalid-input');
});

test('an export holds every photo that the member sent, and none that they received', async () => {
  const [ada, bora] = await Promise.all(range(2).map(() => stage.addMember({ tier: 'premium' })));
  const { id: matchId } = await addMatch(stage, ada, bora);
  const photo = await inventPhoto();
  const ids = range(2 * EXPORT_PHOTOS_PER_PAGE).map(String);
  for (const id of ids) await call(ada, chatOperations.sendPhoto, { matchId, id, photo });
  await call(bora, chatOperations.sendPhoto, { matchId, id: 'theirs', photo });

  const webpBase64 = await call(bora, chatOperations.getChatPhoto, { matchId, id: ids[0] });
  expect((await exportOf(ada)).chatPhotos).toEqual(
    ids.map((id) => ({ message: `${matchId}_${id}`, webpBase64 })),
  );
  const { sections } = await call(ada, exportData, {});
  expect(sections.chatPhotos).toHaveLength(EXPORT_PHOTOS_PER_PAGE);
});

test('no two contexts export under the same heading', async () => {
  const { id } = await stage.addMember();
  const shares = stage.backend.steps.map((steps) => steps.exportData?.(stage.backend, id));
  const headings = shares.flatMap((share) => Object.keys(share ?? {}));
  expect(headings).toEqual(uniq(headings));
});
