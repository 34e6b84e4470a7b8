import { readFile } from 'node:fs/promises';
import {
  catalogueOperations,
  chatOperations,
  FREE_INVITES_PER_DAY,
  FREE_PROFILES_PER_DAY,
  hintOfGtin,
  matchingOperations,
  moderationOperations,
  safetyOperations,
  usageToday,
  type QueueKind,
} from '@bahane/domain';
import { seed } from '../../dev/seed';
import { GUJI_ID } from '../../dev/seed/catalogue';
import { addEvent, inventEvent, saveEvents } from '../../dev/seed/events';
import { addMatch } from '../../dev/seed/matching';
import { PERSONAS } from '../../dev/seed/personas';
import { PLAIN_COFFEE, withCheckDigit } from '../../dev/seed/sampleCoffees';
import { addVenue } from '../../dev/seed/spots';
import type { Stage } from '../../dev/seed/stage';

const { free, premium, business, admin } = PERSONAS;

async function newestIn(stage: Stage, kind: QueueKind) {
  const { rows } = await stage.call(admin, moderationOperations.listQueue, { kind });
  return rows[rows.length - 1].item.id;
}

async function addVisitors(stage: Stage) {
  const email = 'newcomer@bahane.test';
  await stage.backend.auth.createUser({ uid: 'newcomer', email, emailVerified: true });
  await stage.addMember({ id: 'paused', paused: true });

  await stage.addMember({ id: 'spent', hidden: true });
  await stage.db.doc('usage/spent').set({
    ...usageToday(null, 'spent', stage.now()),
    invitesSent: FREE_INVITES_PER_DAY,
    profilesSeen: FREE_PROFILES_PER_DAY,
  });

  const { id: targetId } = await stage.addMember({ id: 'warned', hidden: true });
  await stage.call(free, safetyOperations.report, {
    targetType: 'member',
    targetId,
    reason: 'spam',
  });
  await stage.call(admin, moderationOperations.resolveReport, {
    reportId: await newestIn(stage, 'report'),
    action: 'warn',
    alsoRemove: false,
    reason: 'Bahane reklam yapma, satış ya da para isteme yeri değil.',
  });
}

async function addReportedPhoto(stage: Stage) {
  const { id: matchId } = await addMatch(stage, free, premium);
  const id = stage.backend.random.id();
  const photo = await readFile('app/assets/icon.png', 'base64');
  await stage.call(premium, chatOperations.sendPhoto, { matchId, id, photo });
  await stage.call(free, safetyOperations.report, {
    targetType: 'message',
    targetId: `${matchId}_${id}`,
    reason: 'spam',
  });
  return matchId;
}

async function addMatchWithNote(stage: Stage) {
  const { methods, tasteNotes } = free;
  const inviter = await stage.addMember({ displayName: 'Rüya', methods, tasteNotes });
  const message = 'Yeni bir Kenya açtım, ikinci bir görüş lazım.';
  await stage.call(inviter, matchingOperations.sendInvite, { memberId: free.id, message });
  await stage.call(free, matchingOperations.sendInvite, { memberId: inviter.id });
  return (await addMatch(stage, free, inviter)).id;
}

/** Seeds İstanbul, adds what the seed lacks, and finds something for each screen to show. */
export async function addIstanbul(stage: Stage) {
  await seed(stage);
  await addVisitors(stage);
  await stage.call(premium, catalogueOperations.suggestCoffee, {
    gtin: withCheckDigit('0868999001777'),
    name: 'Kochere Yıkanmış',
    brandName: 'Lodos Roastery',
    originIds: ['ethiopia'],
    process: 'washed',
    notes: ['Yasemin', 'Limon'],
  });
  // As an import leaves a cafe, and next door to the one of that name that waits for review.
  const bareVenue = await addVenue(stage, {
    name: 'Yokuş Kahve Atölyesi',
    position: { lat: 40.9963, lng: 29.0288 },
    address: '',
    methods: [],
  });
  const full = inventEvent(stage, {
    title: 'İki kişilik Chemex',
    hostId: premium.id,
    capacity: 2,
    attendeeIds: [premium.id, admin.id],
  });
  await saveEvents(stage, [full]);

  const idOf = async (name, suits) => {
    const found = (await stage.db.collection(name).get()).docs.find((doc) => suits(doc.data()));
    if (!found) throw new Error(`The seed has none of the ${name} that the tour needs.`);
    return found.id;
  };
  const isManaged = ({ ownerId }) => ownerId === business.id;
  return {
    photoChat: await addReportedPhoto(stage),
    chatWithNote: await addMatchWithNote(stage),
    coffee: GUJI_ID,
    bareCoffee: await idOf('coffees', ({ name }) => name === PLAIN_COFFEE.name),
    origin: (await stage.db.doc(`coffees/${GUJI_ID}`).get()).get('originIds')[0],
    brand: await idOf('brands', isManaged),
    venue: await idOf('venues', isManaged),
    bareVenue: bareVenue.id,
    event: await idOf('events', ({ type }) => type === 'workshop'),
    earlyEvent: await idOf('events', ({ type }) => type === 'cupping'),
    table: await idOf('events', ({ isCoffeeNow, mood }) => isCoffeeNow && mood === 'chatty'),
    fullEvent: full.id,
    bareEvent: (
      await addEvent(stage, business, { title: 'Ekip kahvaltısı', visibility: 'inviteOnly' })
    ).id,
    queuedReport: await newestIn(stage, 'report'),
    queuedVenue: await newestIn(stage, 'venue'),
    queuedCoffee: await idOf('coffees', ({ status, process }) => status === 'pending' && process),
    queuedBook: await idOf('coffees', ({ gtins }) => hintOfGtin(gtins[0]) === 'book'),
    queuedBrand: await newestIn(stage, 'brand'),
    queuedClaim: await newestIn(stage, 'claim'),
  };
}
