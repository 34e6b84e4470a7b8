import { DAY, eventsOperations, WEEKDAYS } from '@bahane/domain';
import { EVIDENCE, grantHolding } from '../../dev/seed/business';
import { addCatalogue, ROASTERS } from '../../dev/seed/catalogue';
import { addEvent } from '../../dev/seed/events';
import { addCrowd } from '../../dev/seed/matching';
import { GUJI, UNKNOWN_CODE } from '../../dev/seed/sampleCoffees';
import { addVenue, openOn } from '../../dev/seed/spots';
import { button, checkbox, heading, radio, textbox } from '../moderation/controls';
import { expect, shot, test } from '../support';

test('an owner edits a cafe and lists a coffee, but not with another brand’s barcode', async ({
  stage,
  phone,
}) => {
  const selin = await stage.addMember({ tier: 'business' });
  const { id } = await addVenue(stage, { hours: openOn(WEEKDAYS, 8, 20) });
  await addCatalogue(stage);
  await grantHolding(stage, selin, { kind: 'venue', id });
  await grantHolding(stage, selin, { kind: 'brand', id: ROASTERS[1].id });
  const page = await phone(selin, { path: '/business' });

  await button(page, 'Edit').click();
  await checkbox(page, 'Cold brew').click();
  await page.getByRole('searchbox', { name: 'Find a roaster' }).fill('LODOS');
  await button(page, 'Lodos Kavurucu').click();
  await expect(button(page, 'Remove Lodos Kavurucu')).toBeVisible();
  await shot(page, 'business-edit-venue');
  await button(page, 'Save').click();
  await radio(page, 'Martı Coffee Roasters').click();
  expect((await stage.db.doc(`venues/${id}`).get()).data()).toMatchObject({
    methods: ['espresso', 'pourOver', 'coldBrew'],
    hours: openOn(WEEKDAYS, 8, 20),
    roasterIds: [ROASTERS[0].id],
  });
  await expect(heading(page, 'Last 30 days')).toBeVisible();
  await shot(page, 'business-brand');

  await button(page, 'Coffees').click();
  await button(page, 'Add a coffee').click();
  await page.getByRole('textbox').first().fill('Kış Harmanı');
  await textbox(page, 'Digits under the barcode').fill(GUJI.barcode);
  await button(page, 'Save').click();
  await expect(page.getByText(/already belongs to “Guji Natürel”/)).toBeVisible();
  await shot(page, 'business-edit-coffee');
  await button(page, /^Remove 8/).click();
  await textbox(page, 'Digits under the barcode').fill(UNKNOWN_CODE);
  await button(page, 'Save').click();
  await expect(button(page, /^Kış Harmanı 8 689990/)).toBeVisible();
  await shot(page, 'business-coffees');
  await button(page, 'Remove Kochere').click();
  await button(page, 'Remove coffee').click();
  await expect(button(page, 'Remove Kochere')).toBeHidden();
  await button(page, /^Kivu Shore/).click();
  await page.getByRole('textbox').first().fill('Kivu Kıyısı');
  await button(page, 'Save').click();
  await expect(button(page, /^Kivu Kıyısı 8 689990/)).toBeVisible();
});

test('a brand is claimed from its page, the claim withdrawn, and the brand found by name', async ({
  stage,
  phone,
}) => {
  await addCatalogue(stage);
  const page = await phone(await stage.addMember({ tier: 'business' }), {
    path: `/brands/${ROASTERS[1].id}`,
  });
  await button(page, /Is this your brand/).click();
  await page.getByRole('textbox').fill(EVIDENCE);
  await button(page, 'Send claim').click();
  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog'), 'Withdraw').click();
  await expect(heading(page, 'Put your name on the door')).toBeVisible();

  await button(page, 'Find your business').click();
  await page.getByRole('tab', { name: 'Brand' }).click();
  await page.getByRole('searchbox').fill('MARTI');
  await button(page, /Martı Coffee Roasters/).click();
  await expect(page.getByRole('textbox')).toBeEmpty();
});

test('a host reads the guest list and duplicates the event for the week after', async ({
  stage,
  phone,
}) => {
  const selin = await stage.addMember({ tier: 'business' });
  const event = await addEvent(stage, selin, {
    title: 'New harvest cupping',
    type: 'cupping',
    ticketNote: '250 TL',
  });
  for (const guest of await addCrowd(stage, [
    { displayName: 'İpek' },
    { displayName: 'Can' },
    { paused: true },
  ])) {
    await stage.call(guest, eventsOperations.joinEvent, { eventId: event.id });
  }
  const page = await phone(selin, { path: '/business/events' });

  await button(page, 'Guests').click();
  await expect(page.getByText('1 guest isn’t shown by name.')).toBeVisible();
  await shot(page, 'business-guests');
  await page.getByRole('searchbox', { name: 'Find a guest' }).fill('IPEK ');
  await expect(button(page, /Joined/)).toHaveText([/İpek/]);
  await button(page, 'Back').click();

  await button(page, 'Duplicate').click();
  await button(page, /^Publish/).click();
  await expect(page.getByText('250 TL')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('group', { name: event.title })).toHaveCount(2);
  await shot(page, 'business-events');
  const { events } = await stage.call(selin, eventsOperations.listMyEvents, { period: 'upcoming' });
  expect(events[1]).toMatchObject({
    type: 'cupping',
    startsAt: event.startsAt + 7 * DAY,
    seatsTaken: 1,
  });

  await button(page, 'New event').click();
  await button(page, 'Festival').click();
  await expect(radio(page, 'Festival')).toBeChecked();
});
