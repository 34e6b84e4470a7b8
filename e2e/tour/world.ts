import { readFile } from 'node:fs/promises';
import {
  chatOperations,
  cityById,
  DAY,
  HOUR,
  matchingOperations,
  moderationOperations,
  QUEUE_KINDS,
  safetyOperations,
  startOfIstanbulDay,
} from '@bahane/domain';
import { seed } from '../../dev/seed';
import { GUJI_ID } from '../../dev/seed/catalogue';
import { addMatch } from '../../dev/seed/matching';
import { PERSONAS } from '../../dev/seed/personas';
import { addVenue } from '../../dev/seed/spots';
import type { Stage } from '../../dev/seed/stage';
import { devClock } from '../../dev/stack/devClock';

const { free, premium, business, admin } = PERSONAS;
export const KARS = cityById('36');

export type World = Awaited<ReturnType<typeof buildWorld>>;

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
export async function buildWorld(stage: Stage) {
  // An afternoon, so that the cafes are open.
  devClock.setTo(startOfIstanbulDay(Date.now()) + DAY + 15 * HOUR);
  await seed(stage);
  await stage.addMember({ id: 'kars', cityId: KARS.id, position: KARS.centre });
  await stage.backend.auth.createUser({
    uid: 'newcomer',
    email: 'newcomer@bahane.test',
    emailVerified: true,
  });
  const photoChat = await addReportedPhoto(stage);
  // As an import leaves a cafe, and next door to the one of that name that waits for review.
  const bareVenue = await addVenue(stage, {
    name: 'Yokuş Kahve Atölyesi',
    position: { lat: 40.9963, lng: 29.0288 },
    address: '',
    methods: [],
  });

  const idOf = async (name, suits) => {
    const found = (await stage.db.collection(name).get()).docs.find((doc) => suits(doc.data()));
    if (!found) throw new Error(`The seed has none of the ${name} that the tour needs.`);
    return found.id;
  };
  const newestIn = async (kind) => {
    const { rows } = await stage.call(admin, moderationOperations.listQueue, { kind });
    return [kind, rows.at(-1)?.item.id];
  };
  const isManaged = ({ ownerId }) => ownerId === business.id;
  return {
    photoChat,
    bareVenue: bareVenue.id,
    coffee: GUJI_ID,
    origin: (await stage.db.doc(`coffees/${GUJI_ID}`).get()).get('originIds')[0],
    brand: await idOf('brands', isManaged),
    venue: await idOf('venues', isManaged),
    chatWithNote: await addMatchWithNote(stage),
    event: await idOf('events', ({ type }) => type === 'workshop'),
    queued: Object.fromEntries(await Promise.all(QUEUE_KINDS.map(newestIn))),
  };
}
