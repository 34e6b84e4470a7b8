import { catalogueOperations } from '@bahane/domain';
import { scanHit } from '../../dev/scenarios/catalogue';
import { GUJI_ID } from '../../dev/seed/catalogue';
import { GUJI, UNKNOWN_CODE } from '../../dev/seed/sampleCoffees';
import { expect, shot, test } from '../support';
import { film, withVideoCamera } from './camera';

test.use({ launchOptions: withVideoCamera });

test('check 8: a known bag opens its coffee and its people, and an unknown one is suggested', async ({
  stage,
  phone,
}) => {
  const { member } = await scanHit.load(stage);
  const defne = await stage.addMember({ displayName: 'Defne', tasteNotes: ['fruity', 'floral'] });
  await stage.addMember({ displayName: 'Kerem', tasteNotes: ['fruity', 'chocolatey'] });
  await stage.call(defne, catalogueOperations.likeCoffee, { coffeeId: GUJI_ID, liked: true });
  await film(GUJI.barcode);
  const page = await phone(
    { id: member.memberId },
    { path: member.path, permissions: { camera: 'undetermined' } },
  );
  const button = (name) => page.getByRole('button', { name });
  const heading = (name) => page.getByRole('heading', { name });

  await expect(heading('What’s in that bag?')).toBeVisible();
  await shot(page, 'scan-permission');
  await button('Turn on the camera').click();
  await expect(heading('Guji Natürel')).toBeVisible();
  await expect(page.locator('video'), 'the camera stops').toHaveCount(0);
  await expect(page.getByText('You like fruity and floral coffees.')).toBeVisible();
  await expect(button(/Invite.*Kerem/)).toBeVisible();
  await shot(page, 'coffee');
  await button(/Invite.*Defne/).click();
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();
  await button(/67% your taste/).click();
  await expect(page.getByRole('dialog').getByText('Yasemin')).toBeVisible();
  await shot(page, 'coffee-fit');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  // The same bag is still in front of the camera.
  await button('Back').click();
  await expect(page.getByRole('img', { name: 'Barcode in view' })).toBeVisible();
  await shot(page, 'scan-locked');
  await expect(page).toHaveURL(/\/scan/);
  await button(/Guji Natürel/).click();
  await button('I like this').click();
  await expect(button('You like this')).toBeVisible();

  await film(UNKNOWN_CODE);
  await button('Scan a bag').click();
  await expect(button(/Probably Lodos Kavurucu/)).toBeVisible();
  await shot(page, 'scan-unknown');
  await button('Suggest this coffee').click();
  await button('Send suggestion').click();
  await expect(page.getByRole('alert').filter({ hasText: /fill/i })).toHaveCount(2);
  await page.getByLabel('Coffee’s name').fill('Sidama Bensa');
  await button('Lodos Kavurucu').click();
  await page.getByRole('textbox', { name: 'Origin' }).fill('SİDA');
  await page.getByRole('checkbox', { name: 'Sidama, Ethiopia' }).click();
  await page.getByRole('radio', { name: 'Washed' }).click();
  await page.getByLabel('Tasting notes').fill('Apricot, black tea');
  await shot(page, 'suggest-coffee');
  await button('Send suggestion').click();
  await button('See my suggestions').click();
  await expect(page.getByRole('group', { name: 'Sidama Bensa' })).toContainText('In review');
  await shot(page, 'shelf-suggestions');
  await page.getByRole('tab', { name: 'All' }).click();
  await expect(button(/^Guji Natürel.*Liked/)).toBeVisible();
  await expect(page.getByText('Your suggestion is in review')).toBeVisible();
  await shot(page, 'shelf');
});
