import { accountApi } from '@bahane/app/src/core/account';
import {
  refreshDeck,
  selectAllowance,
  selectDeck,
  setDeckFilters,
  undoSkip,
} from '@bahane/app/src/core/matching';
import { Failure } from '@bahane/app/src/core/runtime';
import { safetyApi } from '@bahane/app/src/core/safety';
import { DAY, NO_DECK_FILTERS } from '@bahane/domain';
import { countBy, range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { addCrowd } from '../../../dev/seed/matching';
import { alike, useMatching } from '../../server/matching/support';
import { openDiscover } from './discover';

const { stage, deckOf, usageOf } = useMatching();

async function discoverAmong(crowd, own = {}) {
  const others = await addCrowd(stage, crowd);
  const ada = await stage.addMember(own);
  return { ada, others, phone: await openDiscover(stage, ada) };
}

it('counts down by one a swipe, shows 30 people once each, and ends at zero until the next day', async () => {
  const { phone } = await discoverAmong(alike(34));
  const shown = new Set();
  for (const left of range(29, -1, -1)) {
    shown.add(phone.skipTop());
    expect(phone.allowance().profilesLeft).toBe(left);
    if (left % 3 > 0) continue;
    await phone.settled();
    expect(phone.allowance().profilesLeft).toBe(left);
    expect(phone.ids().length).toBeOneOf([Math.min(3, left), Math.min(4, left)]);
  }
  expect(shown.size).toBe(30);
  expect(phone.deck().end).toBe('limit');

  stage.clock.advance(DAY);
  phone.setInFront(false);
  phone.setInFront(true);
  await phone.settled();
  expect(phone.ids()).toHaveLength(4);
  expect(phone.allowance()).toEqual({ invitesLeft: 5, profilesLeft: 30 });
  const laggingScreenTime = stage.now() - DAY;
  expect(selectAllowance(phone.state(), laggingScreenTime).profilesLeft).toBe(30);
  phone.skipTop();
  expect(selectAllowance(phone.state(), laggingScreenTime).profilesLeft).toBe(29);
});

it('asks for cards at every second swipe, and saves skips ten at a time', async () => {
  const { phone } = await discoverAmong(alike(20));
  const call = vi.spyOn(phone.ports.server, 'call');
  for (let swipes = 0; swipes < 12; swipes++) {
    phone.skipTop();
    await phone.settled();
  }
  expect(countBy(call.mock.calls, ([{ name }]) => name)).toMatchObject({
    dealCards: 6,
    saveSkips: 1,
  });
});

it('shows each next card with no reply from the server, and a page that arrives at the last one', async () => {
  const { phone } = await discoverAmong(alike(14), { tier: 'premium' });
  const hand = phone.ids();
  const deliver = phone.delayDeals();
  for (const next of hand.slice(1)) {
    phone.skipTop();
    expect(phone.ids()[0]).toBe(next);
  }
  deliver();
  await phone.settled();
  expect(phone.ids()[0]).toBe(hand.at(-1));
  expect(new Set([...hand, ...phone.ids()]).size).toBe(14);
  expect(phone.deck()).toMatchObject({ cards: { length: 5 }, end: 'nobody' });
  expect(phone.allowance()).toBeNull();
});

it('does not bring back a card that was swiped while a refresh was on its way', async () => {
  const { phone } = await discoverAmong(alike(8));
  const deliver = phone.delayDeals();
  await phone.dispatch(refreshDeck());
  const skipped = phone.skipTop();
  deliver();
  await phone.settled();
  expect(phone.ids()).not.toContain(skipped);
  expect(phone.allowance().profilesLeft).toBe(29);
});

it('undoes the last skip here and on the server, with the counter as it was', async () => {
  const { ada, phone } = await discoverAmong(alike(8));
  const hand = phone.ids();
  phone.skipTop();
  phone.setInFront(false);
  await phone.settled();
  expect(phone.state().deck.unsavedSkips).toEqual({});
  phone.dispatch(undoSkip());
  expect([phone.ids(), phone.allowance().profilesLeft, phone.deck().canUndo]).toEqual([
    hand,
    30,
    false,
  ]);
  await phone.settled();
  expect(await deckOf(ada)).toEqual(hand);
});

it('keeps the hand and an offline skip through a restart, and charges nothing twice', async () => {
  const { ada, phone } = await discoverAmong(alike(8));
  await phone.setOnline(false);
  const skipped = phone.skipTop();
  const hand = phone.ids();
  await phone.restart();
  expect(phone.ids()).toEqual(hand);
  await phone.setOnline(true);
  await phone.settled();
  expect(await deckOf(ada)).toEqual(phone.ids());
  expect(phone.ids()).not.toContain(skipped);
  expect(await usageOf(ada)).toMatchObject({ profilesSeen: 5 });
});

it('says that a deal was lost on its way, and a retry costs nothing', async () => {
  const { phone } = await discoverAmong(alike(8));
  const mend = phone.intercept('dealCards', () => Promise.reject(new Failure('slow')));
  phone.skipTop();
  phone.skipTop();
  expect(await phone.until((state) => selectDeck(state).problem)).toMatchObject({ code: 'slow' });
  mend();
  phone.dispatch(refreshDeck());
  await phone.settled();
  expect(phone.deck()).toMatchObject({ cards: { length: 4 }, problem: null });
  expect(phone.allowance().profilesLeft).toBe(28);
});

it('deals again for a new mood, but keeps the top card through a mere refresh', async () => {
  const chatty = { tasteNotes: [], mood: 'chatty', moodSetAt: stage.now() };
  const { others, phone } = await discoverAmong([
    chatty,
    ...alike(6, { tasteNotes: ['fruity', 'bold'] }),
  ]);
  const [top] = phone.ids();
  const better = await stage.addMember();
  phone.dispatch(refreshDeck());
  await phone.settled();
  expect(phone.ids().slice(0, 2)).toEqual([top, better.id]);

  await phone.dispatch(accountApi.endpoints.setMood.initiate({ mood: 'chatty' }));
  await phone.until(() => phone.ids()[0] === better.id);
  expect(phone.ids()[1]).toBe(others[0].id);
  expect(phone.allowance().profilesLeft).toBe(30);
});

it('drops a reply for filters that have changed since, and Premium filters when Premium ends', async () => {
  const { ada, others, phone } = await discoverAmong(
    [{ isBarista: true }, { isBarista: true, tasteNotes: [] }, {}],
    { tier: 'premium' },
  );
  const deliver = phone.delayDeals();
  await phone.dispatch(setDeckFilters({ ...NO_DECK_FILTERS, minScore: 60 }));
  phone.dispatch(setDeckFilters({ ...NO_DECK_FILTERS, minScore: 60, baristasOnly: true }));
  deliver();
  await phone.until(() => phone.ids().length > 0);
  expect(phone.ids()).toEqual([others[0].id]);

  await setTier(stage.backend, ada.id, 'free');
  await phone.until(() => phone.ids().length === 2);
  expect(phone.deck().filters).toEqual({ ...NO_DECK_FILTERS, baristasOnly: true });
});

it('takes a blocked member out of the hand, and out of reach of undo', async () => {
  const { phone } = await discoverAmong(alike(2));
  for (const memberId of [phone.skipTop(), phone.ids()[0]]) {
    await phone.dispatch(safetyApi.endpoints.blockMember.initiate({ memberId }));
  }
  expect(phone.deck()).toMatchObject({ cards: [], canUndo: false });
});
