import { DAY, spotsOperations, WEEKDAYS } from '@bahane/domain';
import { pendingVenues } from '@bahane/functions/src/spots';
import { range } from 'es-toolkit';
import { addVenue, inventVenue, openOn, saveVenues } from '../../dev/seed/spots';
import { expect, setSwitches, shot, test } from '../support';

const ALWAYS = openOn(WEEKDAYS, 0, 24);

test('a member finds an open cafe on the map, recommends it and leaves a tip', async ({
  stage,
  phone,
}) => {
  const { id: venueId } = await addVenue(stage, {
    hours: ALWAYS,
    featuredUntil: stage.now() + DAY,
  });
  for (const name of ['Son Vapur', 'İlk Vapur']) {
    await addVenue(stage, {
      name,
      methods: ['espresso'],
      position: { lat: 40.9934, lng: 29.0257 },
    });
  }
  const defne = await stage.addMember({ displayName: 'Defne', isBarista: true });
  await stage.call(defne, spotsOperations.recommendVenue, { venueId, tip: 'Ask for the Guji.' });
  const page = await phone(await stage.addMember(), { path: '/spots' });
  const button = (name) => page.getByRole('button', { name });

  await button('2 places here').click();
  await expect(page.getByRole('region', { name: /Vapur/ })).toContainText('Hours unknown');
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(button('2 places here')).toBeHidden();
  await expect(page.getByText('Cafes with unknown hours are left out.')).toBeVisible();

  await button('Kuytu Demleme').click();
  const preview = page.getByRole('region', { name: 'Kuytu Demleme' });
  await expect(preview).toContainText('Open · 24 hours · 310 m · 1 recommendation');
  await expect(preview).toContainText('Featured');
  await expect(preview).toContainText('Serves your method');
  await shot(page, 'spots-map');

  await preview.getByRole('button', { name: 'Kuytu Demleme' }).click();
  await page.getByRole('checkbox', { name: 'Recommend' }).click();
  await expect(page.getByText('2 recommendations', { exact: true })).toBeVisible();
  await shot(page, 'spots-venue');

  await button('Leave a tip').click();
  await page.getByRole('textbox', { name: 'Your tip' }).fill('Quiet before ten.');
  await button('Save tip').click();
  await expect(button('Options for the tip by Deniz')).toBeVisible();

  await button('Options for the tip by Defne').click();
  await page.getByRole('dialog').getByText('Block', { exact: true }).click();
  await page
    .getByRole('dialog', { name: /Block Defne/ })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByText('Ask for the Guji.')).toBeHidden();

  await page.goto('/recommendations');
  await expect(button('Kuytu Demleme')).toContainText('Quiet before ten.');
});

test('the list pages with few rows mounted, filters, searches, and stays readable offline', async ({
  stage,
  phone,
}) => {
  const cafes = range(80).map((index) =>
    inventVenue(stage, {
      name: `Durak ${index + 1}`,
      position: { lat: 41.02 + index / 1000, lng: 28.95 },
      methods: index === 50 ? ['coldBrew'] : ['espresso'],
    }),
  );
  await saveVenues(stage, [...cafes, inventVenue(stage, { name: 'Ihlamur Altı' })]);
  const page = await phone(await stage.addMember(), {
    path: '/spots',
    permissions: { location: 'denied' },
  });
  const button = (name) => page.getByRole('button', { name });

  await button('Show the list').click();
  await expect(button(/^Durak 1 /)).toContainText('670 m from the city centre');
  await shot(page, 'spots-list');

  await button(/^Durak 1 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(/^Durak 80 /)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await button(/^Durak/).count()).toBeLessThan(30);

  await button(/^Method$/).click();
  await page.getByRole('checkbox', { name: 'Cold brew' }).click();
  await button('Show cafes').click();
  await expect(button(/^Durak/)).toHaveText([/Durak 51/]);

  await page.getByRole('searchbox').fill('IHLAMUR');
  await button('Clear search and filters').click();
  await page.getByRole('searchbox').fill('ihlamur alti');
  await expect(button('Ihlamur Altı')).toBeVisible();

  await setSwitches(page, { offline: true });
  await page.reload();
  await button('Show the list').click();
  await button(/^Durak 2 /).click();
  await expect(page.getByRole('heading', { name: 'Durak 2' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Recommend' })).toBeDisabled();
});

test('a member adds a cafe with late hours, after seeing a likely duplicate', async ({
  stage,
  phone,
}) => {
  await addVenue(stage, { name: 'Liman Coffee', position: { lat: 40.816, lng: 29.302 } });
  const page = await phone(await stage.addMember(), { path: '/add-venue' });
  const button = (name) => page.getByRole('button', { name });

  await button('Send for review').click();
  await expect(page.getByText('Tap the map where the cafe is.')).toBeVisible();

  await button('Search a district').click();
  await page.getByRole('searchbox').fill('tuzla');
  await button(/^Tuzla/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('region', { name: 'Map' }).click();
  await expect(page.getByText('Tuzla, İstanbul')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('Liman Kahve');
  await page.getByRole('checkbox', { name: 'Espresso' }).click();
  await button('Add hours').click();
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByLabel('Closes').fill('02:00');
  await shot(page, 'spots-add');
  await button('Send for review').click();

  await expect(page.getByRole('dialog', { name: 'Is it one of these?' })).toContainText(
    'Liman Coffee',
  );
  await button('No, add mine').click();
  await expect(page.getByText('In review')).toBeVisible();
  const [added] = (await pendingVenues(stage.db).get()).docs;
  expect(added.data()).toMatchObject({
    name: 'Liman Kahve',
    hours: openOn(WEEKDAYS.slice(1), 9, 2),
  });
});
