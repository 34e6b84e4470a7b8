import {
  catalogueOperations,
  checkDigitOf,
  isShownToStrangers,
  moderationOperations,
  recommendationIdOf,
  safetyOperations,
  spotsOperations,
  type Profile,
} from '@bahane/domain';
import { profiles, readAll } from '@bahane/functions/src/runtime';
import { venues } from '@bahane/functions/src/spots';
import { addMessages } from './chat';
import { addMatch } from './matching';
import { PERSONAS } from './personas';
import { openOn } from './spots';
import type { Stage } from './stage';

async function addSubmissions(stage: Stage, author: Profile) {
  await stage.call(author, spotsOperations.addVenue, {
    venueId: 'yokus-kahve',
    name: 'yokuş kahve atolyesi',
    position: { lat: 40.9962, lng: 29.0287 },
    address: 'Karakolhane Caddesi',
    methods: ['espresso', 'pourOver'],
    hours: openOn([0, 1, 2, 3, 4, 5], 8, 20),
    despiteDuplicates: true,
  });
  const suggestions = [
    {
      digits: '0869999900417',
      name: 'Sidama Bensa',
      brandName: 'Yokuş Kavurma',
      notes: ['Şeftali', 'Bergamot'],
    },
    {
      digits: '0978999990012',
      name: 'Evde Demleme Rehberi',
      brandName: 'Telve Yayınları',
      notes: [],
    },
  ];
  for (const { digits, ...fields } of suggestions) {
    const gtin = digits + String(checkDigitOf(digits));
    await stage.call(author, catalogueOperations.suggestCoffee, {
      ...fields,
      gtin,
      originIds: [],
      process: null,
    });
  }
}

async function addSuspendedSpammer(stage: Stage, reporter: Profile) {
  const [venue] = await readAll(venues(stage.db).where('status', '==', 'approved').limit(1));
  if (!venue) return;
  const spammer = await stage.addMember({ id: 'suspended', displayName: 'Tolga', language: 'tr' });
  const tip = 'Günde 5.000 TL kazanmak isteyen bana yazsın!';
  await stage.call(spammer, spotsOperations.recommendVenue, { venueId: venue.id, tip });
  await stage.call(reporter, safetyOperations.report, {
    targetType: 'tip',
    targetId: recommendationIdOf(venue.id, spammer.id),
    reason: 'spam',
  });

  const { rows } = await stage.call(PERSONAS.admin, moderationOperations.listQueue, {
    kind: 'report',
  });
  for (const { item } of rows) {
    await stage.call(PERSONAS.admin, moderationOperations.resolveReport, {
      reportId: item.id,
      action: 'suspend',
      alsoRemove: true,
      reason: 'Bahane reklam yapma, satış ya da para isteme yeri değil.',
    });
  }
}

async function addOpenReports(stage: Stage, reporter: Profile) {
  const pest = await stage.addMember({ displayName: 'Cenk', language: 'tr', hidden: true });
  const match = await addMatch(stage, pest, reporter);
  const text = 'Neden cevap vermiyorsun? Numaranı verene kadar yazmaya devam edeceğim.';
  for (const { id } of await addMessages(stage, match, [
    { senderId: pest.id, text, sentAt: stage.now() },
  ])) {
    await stage.call(reporter, safetyOperations.report, {
      targetType: 'message',
      targetId: `${match.id}_${id}`,
      reason: 'harassment',
      detail: 'İstemediğimi iki kez söyledim.',
    });
  }
  const impostor = await stage.addMember({
    displayName: 'Bahane Destek',
    language: 'tr',
    hidden: true,
  });
  await stage.call(reporter, safetyOperations.report, {
    targetType: 'member',
    targetId: impostor.id,
    reason: 'fake',
  });
}

/** Something in every queue, and one decision already made. */
export async function seedModeration(stage: Stage): Promise<void> {
  const some = await readAll(profiles(stage.db).limit(20));
  const member = some.find((one) => !(one.id in PERSONAS) && isShownToStrangers(one));
  if (!member) return;
  await addSuspendedSpammer(stage, member);
  await addOpenReports(stage, member);
  await addSubmissions(stage, member);
}
