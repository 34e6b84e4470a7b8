import {
  catalogueOperations as catalogue,
  eventsOperations as events,
  HOUR,
  NO_EVENT_FILTER,
  notificationsOperations as notifications,
  spotsOperations as spots,
} from '@bahane/domain';
import { GUJI_ID as coffeeId } from '../../../dev/seed/catalogue';
import { eventFieldsOf, MODA } from '../../../dev/seed/events';
import { someMatchOf } from './peopleMoves';

const NEARBY = { ...NO_EVENT_FILTER, position: MODA };
/** Everybody goes for the newest few, so that seats are fought over. */
const EVENTS_IN_DEMAND = 5;

function planOf({ dice }, { stage }) {
  const startsAt = stage.now() + dice.oneOf([1, 9]) * HOUR;
  return eventFieldsOf(stage, {
    capacity: dice.oneOf([2, 3, 8]),
    time: { startsAt, endsAt: startsAt + 10 * HOUR },
  });
}

/** The client id is the title too, so that a doubled event shows. */
async function publish(me, town, operation, fields) {
  const clientId = me.dice.id();
  const event = await me.call(operation, { ...fields, clientId, title: clientId });
  if (event) town.eventIds.push(event.id);
}

async function host(me, town) {
  const match = await someMatchOf(me, town);
  const matchIds = match ? [match.id] : [];
  await publish(me, town, events.createEvent, { ...planOf(me, town), matchIds });
}

const hostNow = (me, town) =>
  publish(me, town, events.hostCoffeeNow, { ...planOf(me, town), capacity: 3, startsInMinutes: 0 });

async function manageOwnEvent(me, town) {
  const own = await me.call(events.listMyEvents, { period: 'upcoming', hostedOnly: true });
  const { id: eventId, title } = me.dice.oneOf(own?.events ?? []) ?? {};
  if (!eventId) return;
  const guests = await me.call(events.listAttendees, { eventId });
  const memberId = guests?.aliases[0] ?? guests?.attendees.at(-1)?.id ?? me.id;
  const operation = me.dice.oneOf([events.editEvent, events.removeAttendee, events.cancelEvent]);
  await me.call(operation, { ...planOf(me, town), eventId, title, memberId });
}

const atAnEvent = (operation, more?) => (me, town) => {
  const eventId = me.dice.oneOf(town.eventIds.slice(-EVENTS_IN_DEMAND));
  return eventId && me.call(operation, { eventId, ...more });
};

async function leave(me) {
  const own = await me.call(events.listMyEvents, { period: 'upcoming' });
  const eventId = me.dice.oneOf(own?.events ?? [])?.id;
  if (eventId) await me.call(events.leaveEvent, { eventId });
}

const atAVenue = (operation, more?) => (me, town) =>
  me.call(operation, { venueId: me.dice.oneOf(town.venueIds), ...more });

/** Each with how often it is chosen. */
export const PLACE_MOVES = [
  [5, host],
  [2, hostNow],
  [6, manageOwnEvent],
  [24, atAnEvent(events.joinEvent)],
  [6, leave],
  [2, atAnEvent(events.setSeatAlert, { isOn: true })],
  [2, atAnEvent(events.markArrival, { arrival: 'here' })],
  [2, atAnEvent(events.getEvent)],
  [3, atAnEvent(events.listAttendees)],
  [2, (me) => me.call(events.listCoffeeNow, NEARBY)],
  [
    4,
    (me) => me.call(notifications.chooseNotice, { kind: 'coffeeNow', wanted: me.dice.chance(0.8) }),
  ],
  [6, atAVenue(spots.recommendVenue, { tip: 'Ask for the Guji.' })],
  [3, atAVenue(spots.withdrawRecommendation)],
  [3, atAVenue(spots.listTips)],
  [2, (me) => me.call(catalogue.likeCoffee, { coffeeId, liked: me.dice.chance(0.8) })],
  [2, (me) => me.call(catalogue.listCoffeePeople, { coffeeId })],
];
