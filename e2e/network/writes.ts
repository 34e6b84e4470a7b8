import { matchingOperations } from '@bahane/domain';
import { addCatalogue, GUJI_ID } from '../../dev/seed/catalogue';
import { addEvent } from '../../dev/seed/events';
import { GUJI, withCheckDigit } from '../../dev/seed/sampleCoffees';
import { addVenue } from '../../dev/seed/spots';
import { button, checkbox, dialog, heading, radio } from '../moderation/controls';

/**
 * Each kind of write: where it starts, what is typed, its control, what shows once it is done and
 * the query that finds its result. A `live` one shows by listener, with no need for the reply.
 */
export async function writesOn(page, stage, me) {
  const [ada, bora, can, venue] = await Promise.all([
    stage.addMember({ displayName: 'Ada' }),
    stage.addMember({ displayName: 'Bora' }),
    stage.addMember({ displayName: 'Can' }),
    addVenue(stage, { name: 'Kuytu Demleme' }),
    addCatalogue(stage, [GUJI]),
  ]);
  const event = await addEvent(stage, bora);
  await stage.call(bora, matchingOperations.sendInvite, { memberId: me.id });
  const where = (path, field, value) => stage.db.collection(path).where(field, '==', value);
  const text = (words) => page.getByText(words).first();

  return {
    sendInvite: {
      path: `/members/${ada.id}`,
      taps: [button(page, 'Add a note')],
      typed: { 'Your note': 'Moda on Saturday?' },
      control: button(page, 'Send invite'),
      done: text('You’ve invited Ada.'),
      stored: where('invites', 'message', 'Moda on Saturday?'),
      live: true,
    },
    report: {
      path: `/members/${ada.id}`,
      taps: [
        button(page, 'More about Ada'),
        button(page, 'Report member'),
        radio(page, 'Spam or scam'),
      ],
      typed: { 'Details (optional)': 'Sells followers.' },
      control: button(page, 'Send report'),
      done: text('A moderator will look at it'),
      stored: where('reports', 'detail', 'Sells followers.'),
    },
    blockMember: {
      taps: [button(page, 'More about Ada'), button(page, 'Block')],
      control: button(dialog(page, 'Block Ada?'), 'Block'),
      done: text(/isn’t available/),
      stored: stage.db.collection('blockLists'),
      live: true,
    },
    acceptInvite: {
      path: '/invites',
      control: page.getByRole('group', { name: 'Bora' }).getByRole('button', { name: 'Accept' }),
      done: heading(page, 'No invites waiting'),
      stored: stage.db.collection('matches'),
      live: true,
    },
    'sendInvite from the deck': {
      operation: 'sendInvite',
      path: '/discover',
      control: button(page, 'Invite for coffee'),
      done: text('Your invite is on its way to Can.'),
      stored: where('invites', 'toId', can.id),
    },
    joinEvent: {
      path: `/events/${event.id}`,
      control: button(page, 'Join'),
      done: button(page, /^Leave/),
      stored: where('attendances', 'userId', me.id),
      live: true,
    },
    createEvent: {
      path: '/plan',
      taps: [button(page, /Kuytu Demleme/)],
      typed: { Title: 'Filter hour' },
      control: button(page, 'Publish'),
      done: heading(page, 'Filter hour'),
      stored: where('attendances', 'hostId', me.id),
    },
    hostCoffeeNow: {
      path: `/coffee-now?venueId=${venue.id}`,
      typed: { Title: 'One more cup' },
      control: button(page, 'Open the table'),
      done: text('1 of 4 seats taken'),
      stored: where('attendances', 'hostId', me.id),
    },
    recommendVenue: {
      path: `/venues/${venue.id}`,
      taps: [button(page, 'Leave a tip')],
      typed: { 'Your tip': 'Quiet before ten.' },
      control: button(page, 'Save tip'),
      done: button(page, 'Options for the tip by Deniz'),
      stored: where('recommendations', 'tip', 'Quiet before ten.'),
    },
    addVenue: {
      path: '/add-venue',
      taps: [page.getByRole('region', { name: 'Map' }), checkbox(page, 'Espresso')],
      typed: { Name: 'Liman Kahve' },
      control: button(page, 'Send for review'),
      done: text('In review'),
      stored: where('venues', 'name', 'Liman Kahve'),
    },
    suggestCoffee: {
      path: `/suggest/${withCheckDigit('0869999000001')}`,
      typed: { 'Coffee’s name': 'Sidama Bensa', 'Roaster or brand': 'Liman Kavurucu' },
      control: button(page, 'Send suggestion'),
      done: button(page, 'See my suggestions'),
      stored: where('coffees', 'name', 'Sidama Bensa'),
    },
    likeCoffee: {
      path: `/coffees/${GUJI_ID}`,
      control: button(page, 'I like this'),
      done: button(page, 'You like this'),
      stored: where('shelfItems', 'liked', true),
      live: true,
    },
    editProfile: {
      path: '/profile',
      taps: [button(page, 'Edit profile')],
      typed: { 'Display name': 'Deniz Ay' },
      control: button(page, 'Save'),
      done: text(/^Deniz Ay,/),
      stored: where('profiles', 'displayName', 'Deniz Ay'),
    },
  };
}
