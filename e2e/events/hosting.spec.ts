import { readFile } from 'node:fs/promises';
import { eventPath, eventsOperations } from '@bahane/domain';
import { addEvent } from '../../dev/seed/events';
import { addMatch } from '../../dev/seed/matching';
import { addVenue } from '../../dev/seed/spots';
import { expect, shot, test } from '../support';

const TITLE = 'V60, <b>bold</b>; {{title}} & more';

test('a host fixes the form, finds the draft again, publishes, shares, edits and cancels', async ({
  stage,
  phone,
}) => {
  await addVenue(stage, { name: 'Kuytu Demleme' });
  const page = await phone(await stage.addMember({ tier: 'business' }), {
    path: '/my-events',
    timezoneId: 'America/New_York',
  });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await press('Create an event');
  await page.getByLabel('Title').fill('V60');
  await page.getByLabel('Starts: time').fill('18:30');
  await page.getByLabel('Ends: time').fill('17:00');
  await press('Publish');
  for (const message of [
    'Use at least 4 characters.',
    'The end must come after the start.',
    'Choose where to meet.',
  ]) {
    await expect(page.getByText(message)).toBeVisible();
  }
  await shot(page, 'event-form-errors');

  await press('Close');
  await press('Create an event');
  await expect(page.getByLabel('Title')).toHaveValue('V60');
  await page.getByLabel('Title').fill(TITLE);
  await page.getByLabel('Ends: time').fill('20:00');
  await page.getByRole('button', { name: /Kuytu Demleme/ }).click();
  await page.getByRole('radio', { name: 'Festival' }).click();
  await page.getByRole('switch', { name: 'Early access' }).click();
  await shot(page, 'event-form');
  await press('Publish');
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(page.getByText(/, 18:30–20:00$/)).toBeVisible();
  await shot(page, 'event-hosting');

  const download = page.waitForEvent('download');
  await press('Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/DTSTART:\d{8}T153000Z/);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press('Share the plan');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${TITLE}\n`);

  await press('Event options');
  await press('Edit the event');
  await page.getByLabel('Title').fill('Roasters’ market');
  await press('Save changes');
  await expect(page.getByRole('heading', { name: 'Roasters’ market' })).toBeVisible();

  await press('Event options');
  await press('Cancel the event');
  await page
    .getByRole('dialog', { name: 'Cancel this event?' })
    .getByRole('button', { name: 'Cancel the event' })
    .click();
  await expect(page.getByText('This event has been cancelled.')).toBeVisible();
  await press('Back');
  await expect(page.getByRole('button', { name: /Roasters’ market.*Cancelled/ })).toBeVisible();
  await shot(page, 'my-events');
});

test('a host removes a guest whose profile is hidden', async ({ stage, phone }) => {
  const host = await stage.addMember();
  const guest = await stage.addMember({ displayName: 'Zümrüt', hidden: true });
  const { id: eventId } = await addEvent(stage, host, { capacity: 4 });
  await stage.call(guest, eventsOperations.joinEvent, { eventId });
  const page = await phone(host, { path: eventPath(eventId) });

  await page.getByText('Their profile isn’t shown').scrollIntoViewIfNeeded();
  await expect(page.getByText(/Zümrüt|more member/)).toBeHidden();
  await shot(page, 'event-unseen-guest');
  await page.getByRole('button', { name: 'Remove from the event' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('A coffee lover')).toHaveCount(0);
  await expect(page.getByText('1 of 4 seats taken')).toBeVisible();
});

test('Plan meetup invites the match, suggests a cafe for a shared method and posts a card', async ({
  stage,
  phone,
}) => {
  await addVenue(stage, { name: 'Serçe Espresso', methods: ['espresso'] });
  await addVenue(stage, { name: 'Üç Damla', methods: ['pourOver'] });
  const selin = await stage.addMember({ displayName: 'Selin', methods: ['espresso', 'pourOver'] });
  const can = await stage.addMember({ displayName: 'Can', methods: ['pourOver'] });
  const path = `/chats/${(await addMatch(stage, selin, can)).id}`;
  const [host, guest] = [await phone(selin, { path }), await phone(can, { path })];

  await host.getByRole('button', { name: 'Plan meetup' }).click();
  await expect(host.getByRole('checkbox', { name: 'Can' })).toBeChecked();
  await expect(host.getByRole('button', { name: /Üç Damla/ })).toBeVisible();
  await expect(host.getByRole('button', { name: /Serçe Espresso/ })).toHaveCount(0);
  await shot(host, 'event-form-match');
  await host.getByRole('button', { name: /Üç Damla/ }).click();
  await host.getByRole('button', { name: 'Publish' }).click();

  await guest.getByRole('button', { name: /Meetup plan.*Let’s meet for coffee/ }).click();
  await guest.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(host.getByText('2 of 2 seats taken')).toBeVisible();
});
