import {
  businessOperations as operations,
  DAY,
  ERASURE_DELAY,
  HOUR,
  isFeatured,
  MAX_CLAIMS,
  moderationOperations,
  spotsOperations,
} from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { EVIDENCE, grantHolding } from '../../../dev/seed/business';
import { addCatalogue, ROASTERS } from '../../../dev/seed/catalogue';
import { addPhone } from '../../../dev/seed/notifications';
import { addVenue } from '../../../dev/seed/spots';
import { NOON, outcomeOf } from '../../support/stage';
import { placesHolding } from '../moderation/traces';
import { useShops } from './shop';

const { stage, addOwner, addOwnedCafe, read, view } = useShops();
const { call, backend } = stage;
const addAdmin = (spec = {}) => stage.addMember({ role: 'admin', ...spec });
const claim = (member, { id }, evidence = EVIDENCE) =>
  outcomeOf(call(member, operations.claimHolding, { target: { kind: 'venue', id }, evidence }));
const queueOf = async (admin) =>
  (await call(admin, moderationOperations.listQueue, { kind: 'claim' })).rows.map(
    ({ item }) => item,
  );
const decide = (admin, { id }, verdict = { status: 'approved' }) =>
  outcomeOf(call(admin, moderationOperations.reviewClaim, { id, verdict }));

/** As its page shows it, and as the map does. */
async function badgesOf(viewer, { id, position }) {
  const { pins } = await call(viewer, spotsOperations.mapVenues, { position, radiusKm: 1 });
  return [await read(`venues/${id}`), pins[0]].map((venue) => isFeatured(venue, stage.now()));
}

it('a claim waits, keeps its place when amended, and is decided once', async () => {
  const [owner, admin, venue] = await Promise.all([
    addOwner({ language: 'tr' }),
    addAdmin(),
    addVenue(stage),
  ]);
  const phone = await addPhone(stage, owner);
  await call(owner, spotsOperations.recommendVenue, { venueId: venue.id, tip: 'Harika' });
  await claim(owner, venue);
  stage.clock.advance(HOUR);
  await claim(owner, venue, `${EVIDENCE} Tax number 0000000000.`);

  const [waiting, ...others] = await queueOf(admin);
  expect(others).toEqual([]);
  expect(waiting).toMatchObject({
    claimantName: 'Selin',
    ownerName: null,
    createdAt: NOON,
    evidence: expect.stringContaining('Tax'),
  });
  expect(await read(`venues/${venue.id}`)).toMatchObject({ ownerId: null, featuredUntil: null });

  const outcomes = await Promise.all([decide(admin, waiting), decide(admin, waiting)]);
  expect(outcomes.sort()).toEqual(['already-decided', 'ok']);
  expect(await read(`venues/${venue.id}`)).toMatchObject({
    ownerId: owner.id,
    featuredUntil: NOON + 30 * DAY,
    recommendCount: 0,
  });
  expect(await read(`recommendations/${venue.id}_${owner.id}`)).toBeUndefined();
  expect(await phone.pushes()).toMatchObject([{ title: 'Başvurun onaylandı', path: '/business' }]);
  expect(await claim(owner, venue)).toBe('already-yours');
});

it('a rejected claim carries its reason, grants nothing and can be made again', async () => {
  const [owner, admin, venue] = await Promise.all([addOwner(), addAdmin(), addVenue(stage)]);
  await claim(owner, venue);
  const [waiting] = await queueOf(admin);
  await decide(admin, waiting, { status: 'rejected', reason: 'Nobody answered the phone.' });
  expect(await read(`claims/${waiting.id}`)).toMatchObject({
    status: 'rejected',
    reason: 'Nobody answered the phone.',
  });
  expect(await read(`venues/${venue.id}`)).toMatchObject({ ownerId: null });
  await claim(owner, venue);
  expect(await queueOf(admin)).toMatchObject([{ status: 'pending', reason: null }]);
});

it('refuses a claim of an unlisted venue, without evidence or past the limit, and a moderator’s verdict on their own', async () => {
  const [admin, venue, pending] = [
    await addAdmin({ tier: 'business' }),
    await addVenue(stage),
    await addVenue(stage, { status: 'pending' }),
  ];
  expect(await claim(admin, pending)).toBe('not-found');
  expect(await claim(admin, venue, ' mine '.padEnd(40))).toBe('invalid-input');
  await claim(admin, venue);
  expect(await decide(admin, (await queueOf(admin))[0])).toBe('own-case');

  const owner = await addOwner();
  const batch = stage.db.batch();
  for (const n of range(MAX_CLAIMS))
    batch.set(stage.db.doc(`claims/${n}`), { claimantId: owner.id });
  await batch.commit();
  expect(await claim(owner, venue)).toBe('too-many-claims');
});

it('hands a contested venue over and tells its former owner, who can no longer release it', async () => {
  const { owner, venue, cafe } = await addOwnedCafe();
  const [buyer, admin, phone] = await Promise.all([
    addOwner({ displayName: 'Bora' }),
    addAdmin(),
    addPhone(stage, owner),
  ]);
  await claim(buyer, venue);
  const [waiting] = await queueOf(admin);
  expect(waiting).toMatchObject({ claimantName: 'Bora', ownerName: 'Selin' });
  await decide(admin, waiting);
  expect(await phone.pushes()).toMatchObject([{ title: 'Kuytu Demleme has a new owner' }]);

  await call(owner, operations.releaseHolding, cafe);
  expect(await read(`venues/${venue.id}`)).toMatchObject({ ownerId: buyer.id });
  await call(buyer, operations.releaseHolding, cafe);
  expect(await read(`venues/${venue.id}`)).toMatchObject({ ownerId: null, status: 'approved' });
  expect(await badgesOf(admin, venue)).toEqual([false, false]);
  expect((await stage.db.collection('claims').get()).size).toBe(0);
});

it('shows the badge exactly while the owner is an active Business member', async () => {
  const { owner, venue } = await addOwnedCafe();
  const viewer = await stage.addMember();
  const setStatus = (status) => changeProfile(backend, owner.id, () => ({ status }));
  const timeline = [
    ['last moment', () => stage.clock.advance(30 * DAY - 1), true],
    ['expiry', () => stage.clock.advance(1), false],
    ['renewal', () => setTier(backend, owner.id, 'business'), true],
    ['downgrade', () => setTier(backend, owner.id, 'premium'), false],
    ['upgrade', () => setTier(backend, owner.id, 'business'), true],
    ['suspension', () => setStatus('suspended'), false],
    ['renewal while suspended', () => setTier(backend, owner.id, 'business', 60), false],
    ['suspension lifted', () => setStatus('active'), true],
  ] as const;
  for (const [name, happen, isShown] of timeline) {
    await happen();
    expect(await badgesOf(viewer, venue), name).toEqual([isShown, isShown]);
  }
});

it('exports a member’s claims and views; a deletion frees their pages at once and leaves no trace', async () => {
  const { owner, venue, cafe } = await addOwnedCafe();
  const neighbour = await addOwnedCafe({ name: 'Son Vapur' });
  await addCatalogue(stage);
  await grantHolding(stage, owner, { kind: 'brand', id: ROASTERS[0].id });
  await Promise.all([claim(owner, neighbour.venue), view(owner, neighbour.cafe)]);
  expect(JSON.stringify(await call(owner, moderationOperations.exportData, {}))).toMatch(
    /claims.*0216.*managedPages.*Lodos.*pageViews.*2027-01-07/,
  );

  await call(owner, moderationOperations.deleteAccount, {});
  expect(await read(`venues/${cafe.id}`)).toMatchObject({
    name: venue.name,
    ownerId: null,
    featuredUntil: null,
  });
  expect(await read(`brands/${ROASTERS[0].id}`)).toMatchObject({ ownerId: null });
  stage.clock.advance(ERASURE_DELAY);
  await stage.runJobs();
  expect(await placesHolding(stage, [owner.id])).toEqual([]);
});
