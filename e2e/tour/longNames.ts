import {
  BREW_METHODS,
  businessOperations,
  catalogueOperations,
  cityById,
  eventsOperations,
  HOUR,
  matchingOperations,
  safetyOperations,
  snapToGrid,
  spotsOperations,
  TASTE_NOTES,
  WEEKDAYS,
} from '@bahane/domain';
import { idOfNames } from '@bahane/functions/src/catalogue';
import { EVIDENCE, grantHolding } from '../../dev/seed/business';
import { addCatalogue } from '../../dev/seed/catalogue';
import { addMessages } from '../../dev/seed/chat';
import { addEvent } from '../../dev/seed/events';
import { addMatch } from '../../dev/seed/matching';
import { PERSONAS } from '../../dev/seed/personas';
import { GUJI, withCheckDigit } from '../../dev/seed/sampleCoffees';
import { addVenue, openOn } from '../../dev/seed/spots';
import type { Stage } from '../../dev/seed/stage';

const { id: cityId, centre } = cityById('46');
const cell = snapToGrid(centre);
const position = { ...cell, lat: cell.lat + 0.0005 };
const NAMES = [
  'Abdurrahman Küçükkaramanlıoğlu',
  'Şehrazat Nur Büyükdemircioğlu',
  'Muhammed Mustafa Çamlıbelgil',
  'Fatma Zehra Hacıosmanoğulları',
];
const CAFE = 'Tarihî Kapalıçarşı Nitelikli Kahve Kavurma ve Demleme Atölyesi';
const TITLE = 'Etiyopya ve Kolombiya’nın yeni hasadıyla karşılaştırmalı gün';
const WORDY =
  'Çarşının arka kapısındaki yere yeni bir kavurma makinesi gelmiş; cumartesi sabahı erkenden gidip ilk partiyi birlikte tadalım mı?';
const COFFEE = {
  ...GUJI,
  barcode: withCheckDigit('868999009001'),
  roaster: 'Büyük Anadolu Nitelikli Kahve Kavurucuları Kooperatifi',
  name: 'Finca La Esperanza Pink Bourbon Çift Fermantasyon Özel Seri 250 g',
  origin: 'Huila, Guji, Huehuetenango',
  notes: 'Kurutulmuş yaban mersini, Portakal çiçeği, Bitter çikolata, Kavrulmuş fındık, Tütün',
};

/** Kahramanmaraş, where every name is near its limit and `long` has something in every list. */
export async function addLongNames(stage: Stage) {
  const { call, backend, now } = stage;
  const taste = { methods: [...BREW_METHODS], tasteNotes: [...TASTE_NOTES], isBarista: true };
  const mood = { mood: 'chatty', moodSetAt: now() } as const;
  const add = (spec) => stage.addMember({ ...taste, ...mood, cityId, position, ...spec });
  const own = await add({
    id: 'long',
    displayName: 'Ayşegül Sümeyye Karaosmanoğlu',
    tier: 'business',
  });
  const [friend, inviter, stranger, blocked] = await Promise.all(
    NAMES.map((displayName) => add({ displayName })),
  );
  const match = await addMatch(stage, own, friend);
  await addMessages(stage, match, [{ senderId: friend.id, text: WORDY, sentAt: now() }]);
  await call(inviter, matchingOperations.sendInvite, { memberId: own.id, message: WORDY });
  await call(own, safetyOperations.blockMember, {
    memberId: blocked.id,
    knownAs: blocked.displayName,
  });

  await addCatalogue(stage, [COFFEE]);
  const coffeeId = idOfNames(COFFEE.roaster, COFFEE.name);
  await call(own, catalogueOperations.likeCoffee, { coffeeId, liked: true });
  await call(own, catalogueOperations.suggestCoffee, {
    gtin: withCheckDigit('0868999009002'),
    name: 'Gesha Village Oma Bloğu Karbonik Maserasyon Yarışma Lotu',
    brandName: COFFEE.roaster,
    originIds: ['ethiopia'],
    process: 'anaerobic',
    notes: ['Yasemin', 'Şeftali', 'Kakao'],
  });

  const place = { name: CAFE, position, address: 'Trabzon Bulvarı', methods: taste.methods };
  const { id: venueId } = await addVenue(stage, { ...place, hours: openOn(WEEKDAYS, 8, 22) });
  for (const fan of [own, stranger])
    await call(fan, spotsOperations.recommendVenue, { venueId, tip: WORDY });
  const owned = await addVenue(stage, {
    name: 'Ahır Dağı Etekleri Üçüncü Dalga Kahvecisi ve Kitabevi',
    position: { ...position, lat: position.lat + 0.02 },
  });
  await grantHolding(stage, own, { kind: 'venue', id: owned.id }, PERSONAS.admin);
  const brand = { kind: 'brand', id: idOfNames(COFFEE.roaster) } as const;
  await call(own, businessOperations.claimHolding, { target: brand, evidence: EVIDENCE });
  await call(own, spotsOperations.addVenue, {
    ...place,
    hours: null,
    venueId: backend.random.id(),
    despiteDuplicates: true,
  });

  const plan = { title: TITLE, place: { venueId, name: CAFE, position } };
  const { id: eventId } = await addEvent(stage, own, {
    ...plan,
    type: 'cupping',
    time: { startsAt: now() + 4 * HOUR, endsAt: now() + 6 * HOUR },

    description: WORDY,
    matchIds: [match.id],
  });
  await call(friend, eventsOperations.joinEvent, { eventId });
  await call(await add({ hidden: true }), eventsOperations.joinEvent, { eventId });
  await call(friend, eventsOperations.markArrival, { eventId, arrival: 'cantCome' });
  const table = await call(stranger, eventsOperations.hostCoffeeNow, {
    ...plan,
    mood: 'chatty',
    startsInMinutes: 60,
    capacity: 6,
    clientId: backend.random.id(),
  });
  await call(own, eventsOperations.joinEvent, { eventId: table.id });

  return {
    longMember: inviter.id,
    longChat: match.id,
    longCoffee: coffeeId,
    longBrand: brand.id,
    longVenue: venueId,
    longEvent: eventId,
    longTable: table.id,
  };
}
