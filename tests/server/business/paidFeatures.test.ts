import {
  adsOperations,
  businessOperations as business,
  chatOperations,
  DAY,
  eventsOperations,
  FREE_INVITES_PER_DAY,
  FREE_PROFILES_PER_DAY,
  DECK_REACHES,
  isFeatured,
  istanbulDay,
  matchingOperations as matching,
} from '@bahane/domain';
import { doc, setDoc } from 'firebase/firestore';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { EVIDENCE, grantHolding } from '../../../dev/seed/business';
import { addCatalogue, GUJI_ID, ROASTERS } from '../../../dev/seed/catalogue';
import { addEvent } from '../../../dev/seed/events';
import { addCrowd, addMatch } from '../../../dev/seed/matching';
import { activeChat, sendMessage } from '../../rules/chatWrites';
import { isAllowed, openRules } from '../../rules/harness';
import { OTHER, OWNER } from '../../rules/row';
import { outcomeOf } from '../../support/stage';
import { useShops } from './shop';

const STANDINGS = [
  { name: 'Free', tier: 'free', days: 30, has: [] },
  { name: 'Premium', tier: 'premium', days: 30, has: ['premium'] },
  { name: 'Business', tier: 'business', days: 30, has: ['premium', 'business'] },
  { name: 'expired', tier: 'business', days: 0, has: [] },
] as const;

const { stage, addOwnedCafe, read } = useShops();
const rules = await openRules('paid-features');
const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'brown' } });
const photo = (await picture.jpeg().toBuffer()).toString('base64');

/** A member who owns a cafe, a brand and an event, has a match, and has spent the Free allowance. */
async function featuresOfNewMember() {
  const [{ owner: member, venue, cafe }, rival, [stranger, another]] = await Promise.all([
    addOwnedCafe(),
    addOwnedCafe(),
    addCrowd(stage, [{}, {}]),
    addCatalogue(stage),
  ]);
  const { id: brandId, name } = ROASTERS[0];
  const [own, early, match] = await Promise.all([
    addEvent(stage, member),
    addEvent(stage, rival.owner, { earlyAccess: true }),
    addMatch(stage, member, rival.owner),
    grantHolding(stage, member, { kind: 'brand', id: brandId }),
  ]);
  await stage.db.doc(`usage/${member.id}`).set({
    userId: member.id,
    date: istanbulDay(stage.now()),
    invitesSent: FREE_INVITES_PER_DAY,
    profilesSeen: FREE_PROFILES_PER_DAY,
    seenIds: [],
    dealtIds: [],
  });

  const calls = (operation, input) => () => outcomeOf(stage.call(member, operation, input));
  const filters = (chosen) => calls(matching.dealCards, { filters: chosen });
  const hosts = (spec) => () => outcomeOf(addEvent(stage, member, spec));
  const seesNoAds = async () =>
    (await stage.call(member, adsOperations.listAds, {})).length > 0 ? 'ads' : 'ok';
  const coffee = {
    brandId,
    coffeeId: 'new',
    name: 'Yeni',
    originIds: [],
    process: null,
    notes: [],
    gtins: [],
  };

  // prettier-ignore
  const features = [
    ['a sixth invite',        'premium',  'invite-limit',    calls(matching.sendInvite, { memberId: stranger.id })],
    ['a 31st profile',        'premium',  'profile-limit',   calls(matching.openCard, { memberId: another.id })],
    ['the score filter',      'premium',  'premium-filters', filters({ minScore: 50 })],
    ['the method filter',     'premium',  'premium-filters', filters({ methods: ['espresso'] })],
    ['the distance filter',   'premium',  'premium-filters', filters({ within: DECK_REACHES[0] })],
    ['seeing an early event', 'premium',  'not-found',       calls(eventsOperations.getEvent, { eventId: early.id })],
    ['joining it',            'premium',  'not-found',       calls(eventsOperations.joinEvent, { eventId: early.id })],
    ['a photo message',       'premium',  'premium-photos',  calls(chatOperations.sendPhoto, { matchId: match.id, id: 'p', photo })],
    ['no ads',                'premium',  'ads',             seesNoAds],
    ['hosting a cupping',     'business', 'business-only',   hosts({ type: 'cupping' })],
    ['hosting a workshop',    'business', 'business-only',   hosts({ type: 'workshop' })],
    ['hosting a festival',    'business', 'business-only',   hosts({ type: 'festival' })],
    ['a ticket note',         'business', 'business-only',   hosts({ ticketNote: '250 TL' })],
    ['giving early access',   'business', 'business-only',   hosts({ earlyAccess: true })],
    ['the guest list',        'business', 'needs-business',  calls(business.getGuestList, { eventId: own.id })],
    ['a claim',               'business', 'needs-business',  calls(business.claimHolding, { target: rival.cafe, evidence: EVIDENCE })],
    ['editing a venue',       'business', 'needs-business',  calls(business.editVenue, { ...venue, venueId: venue.id })],
    ['editing a brand',       'business', 'needs-business',  calls(business.editBrand, { brandId, name, type: 'brand' })],
    ['listing a coffee',      'business', 'needs-business',  calls(business.saveBrandCoffee, coffee)],
    ['removing a coffee',     'business', 'needs-business',  calls(business.removeBrandCoffee, { brandId, coffeeId: GUJI_ID })],
    ['analytics',             'business', 'needs-business',  calls(business.getAnalytics, cafe)],
    ['the featured badge',    'business', 'no badge',        async () => (isFeatured(await read(`venues/${venue.id}`), stage.now()) ? 'ok' : 'no badge')],
  ] as const;
  return { member, features };
}

it.each(STANDINGS)(
  'the server gives a member who is $name just what that pays for',
  async ({ tier, days, has }) => {
    const { member, features } = await featuresOfNewMember();
    await setTier(stage.backend, member.id, tier, days);
    for (const [feature, needs, refusal, attempt] of features) {
      expect.soft(await attempt(), feature).toBe(has.some((one) => one === needs) ? 'ok' : refusal);
    }
  },
);

it.each(STANDINGS)(
  'the rules let a member who is $name write no paid feature',
  async ({ tier, days }) => {
    const listed = { ownerId: OWNER, status: 'approved' };
    await rules.given({
      ...activeChat,
      [`entitlements/${OWNER}`]: { userId: OWNER, tier, expiresAt: Date.now() + days * DAY },
      'venues/own': listed,
      'brands/own': listed,
      'claims/own': { claimantId: OWNER, status: 'pending' },
    });
    const writes = {
      [`entitlements/${OWNER}`]: { tier: 'business', expiresAt: null },
      [`profiles/${OWNER}`]: { role: 'admin' },
      [`usage/${OWNER}`]: { userId: OWNER, invitesSent: 0, profilesSeen: 0 },
      'invites/sixth': { fromId: OWNER, toId: OTHER, status: 'pending' },
      'events/cupping': { hostId: OWNER, type: 'cupping' },
      [`attendances/early_${OWNER}`]: { eventId: 'early', userId: OWNER },
      'claims/own': { status: 'approved' },
      'venues/own': { featuredUntil: Date.now() + DAY },
      'brands/own': { name: 'Another' },
      'coffees/new': { brand: { id: 'own' }, status: 'approved' },
      'barcodes/08689990010011': { coffeeId: 'new' },
      'analyticsDaily/venue_own': { closedDays: {} },
      'adCandidates/34': { venueIds: ['own'] },
    };
    for (const [path, fields] of Object.entries(writes)) {
      expect
        .soft(await isAllowed(setDoc(doc(rules.as.owner, path), fields, { merge: true })), path)
        .toBe(false);
    }
    const canSend = (kind) => isAllowed(sendMessage(rules.as.owner, { message: { kind } }));
    expect([await canSend('photo'), await canSend('text')]).toEqual([false, true]);
  },
);
