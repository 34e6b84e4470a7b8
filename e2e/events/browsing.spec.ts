import { seedEvents } from '../../dev/seed/events';
import { PERSONAS } from '../../dev/seed/personas';
import { seedSpots } from '../../dev/seed/spots';
import { expect, shot, test } from '../support';

const NAMES = ['Ada', 'Bora', 'Melis', 'Cem', 'Duru', 'İpek', 'Efe', 'Gökçe', 'Onur', 'Zeynep'];

test('a member filters the events and opens one from the map', async ({ stage, phone }) => {
  const crowd = NAMES.map((displayName, index) => ({ id: `crowd-${index}`, displayName }));
  await Promise.all(
    [PERSONAS.premium, PERSONAS.business, ...crowd].map((member) => stage.addMember(member)),
  );
  await seedSpots(stage);
  await seedEvents(stage);
  const page = await phone(PERSONAS.premium, { path: '/events' });
  const card = (name: RegExp) => page.getByRole('button', { name });

  await expect(card(/Sessiz çalışma masası.*Başladı/)).toBeVisible();
  await shot(page, 'events');
  await card(/Evde V60/).scrollIntoViewIfNeeded();
  await shot(page, 'events-agenda');
  await expect(card(/^Şimdi kahve$/)).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Etkinlikler' }).click();
  await expect(card(/^Şimdi kahve$/)).toBeInViewport();

  await page.getByRole('button', { name: 'Filtreler' }).click();
  const sheet = page.getByRole('dialog', { name: 'Filtreler' });
  await sheet.getByRole('radio', { name: 'Atölye' }).click();
  await shot(page, 'events-filters');
  const slider = sheet.getByRole('slider');
  await slider.hover({ position: { x: 70, y: 22 } });
  const [restingPlace, track] = [await sheet.boundingBox(), await slider.boundingBox()];
  await page.mouse.down();
  await page.mouse.move((track?.x ?? 0) + 26, (track?.y ?? 0) + 52, { steps: 8 });
  expect(await sheet.boundingBox()).toEqual(restingPlace);
  await page.mouse.up();
  await expect(sheet.getByText(/^[2-5] km$/)).toBeVisible();
  await sheet.getByRole('button', { name: 'Etkinlikleri göster' }).click();
  await expect(card(/Evde V60/)).toBeVisible();
  await expect(card(/Latte art|filtre molası|Sessiz çalışma/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Haritayı göster' }).click();
  await card(/Evde V60/).click();
  await expect(page.getByRole('region', { name: /Evde V60/ })).toBeVisible();
  await shot(page, 'events-map');
  await page.getByRole('button', { name: 'Etkinliğe bak' }).click();
  await expect(page.getByText('600 ₺, 250 g çekirdek dahil')).toBeVisible();
  await shot(page, 'event');
});
