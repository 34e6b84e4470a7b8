import { DAY, HOUR, startOfIstanbulDay } from '@bahane/domain';
import { MODA } from '../../dev/seed/events';
import { addVenue } from '../../dev/seed/spots';
import { receivePushes } from '../notifications/pushes';
import { devClock, expect, shot, test } from '../support';

test('Coffee now: two taps open a table, a neighbour joins from the push, and the host sees it', async ({
  stage,
  phone,
}) => {
  // Noon, because no alert goes out at night.
  devClock.setTo(startOfIstanbulDay(stage.now()) + DAY + 12 * HOUR);
  await addVenue(stage, { name: 'Kuytu Demleme' });
  const selin = await stage.addMember({
    displayName: 'Selin',
    mood: 'curious',
    moodSetAt: stage.now(),
  });
  const can = await stage.addMember({ displayName: 'Can', position: MODA, language: 'tr' });
  const host = await phone(selin, { path: '/events' });
  const neighbour = await phone(can, { path: '/events' });
  const optIn = neighbour.getByRole('button', { name: /haber ver/i });
  await optIn.click();
  await expect(optIn).toBeHidden();
  const { banner } = await receivePushes(stage, neighbour, can);

  await expect(host.getByText(/^Kuytu Demleme · /)).toBeVisible();
  await host.getByRole('button', { name: 'Coffee now' }).click();
  await expect(host.getByLabel('Title')).toHaveValue('Let’s taste something new');
  await shot(host, 'coffee-now');
  await host.getByRole('button', { name: 'Open the table' }).click();
  await expect(host.getByText('1 of 4 seats taken')).toBeVisible();

  await banner(/Selin yakınlarda kahveye çıkıyor/).click();
  await neighbour.getByRole('button', { name: 'Katıl', exact: true }).click();
  await neighbour.getByRole('radio', { name: 'Yoldayım' }).click();
  await shot(neighbour, 'coffee-now-joined');

  await expect(host.getByText('2 of 4 seats taken')).toBeVisible();
  await expect(host.getByText('On the way', { exact: true })).toBeVisible();
  await shot(host, 'coffee-now-hosting');
});

test('Coffee now with no cafe near waits for the host to drop a pin', async ({ stage, phone }) => {
  const page = await phone(await stage.addMember(), { path: '/events' });
  await page.getByRole('button', { name: 'Coffee now' }).click();
  await expect(page.getByText(/No open cafe near you/)).toBeVisible();
  await page.getByRole('button', { name: 'Open the table' }).click();
  await expect(page.getByText('Choose where to meet.')).toBeVisible();

  for (const name of [
    'Choose a cafe or drop a pin',
    'Drop a pin on the map',
    'Pin the middle of the map',
    'Use this spot',
    'Open the table',
  ]) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByText('1 of 4 seats taken')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Your table is open' })).toBeVisible();
  await shot(page, 'events-hosting');
});
