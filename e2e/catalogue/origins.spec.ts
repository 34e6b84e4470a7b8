import { addCatalogue, ROASTERS } from '../../dev/seed/catalogue';
import { addVenue } from '../../dev/seed/spots';
import { expect, setSwitches, shot, test } from '../support';

test('origins lead to stories, coffees, roasters and cafes', async ({ stage, phone }) => {
  await addCatalogue(stage);
  await addVenue(stage, { name: 'İskele Kahve', roasterIds: [ROASTERS[0].id] });
  const page = await phone(await stage.addMember({ language: 'tr' }), { path: '/origins' });
  const button = (name) => page.getByRole('button', { name });
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  const search = page.getByRole('searchbox');

  await expect(button(/^Yirgacheffe/)).toBeVisible();
  await shot(page, 'origins');
  await page.getByRole('radio', { name: 'Kahveler' }).click();
  await expect(button(/Hatır Harmanı/)).toBeVisible();
  await shot(page, 'origins-coffees');
  await page.getByRole('radio', { name: 'Tek köken' }).click();
  await expect(button(/Hambela/)).toBeVisible();
  await expect(button(/Hatır Harmanı/)).toBeHidden();

  await search.fill('KIRK yil');
  await expect(button(/^Kırk Yıl Kahve/)).toBeVisible();
  await shot(page, 'origins-search');
  await search.fill('zzz');
  await expect(heading('Bu adla bir şey bulamadık')).toBeVisible();
  await setSwitches(page, { offline: true });
  await search.fill('ethiopia guj');
  await expect(button(/Hambela/)).toBeVisible();
  await setSwitches(page, { offline: false });

  await button(/^Guji Etiyopya/).click();
  await expect(heading('Fincanda')).toBeVisible();
  await expect(page.getByText('Kasım – Ocak')).toBeVisible();
  await shot(page, 'origin');
  await button(/^Guji Natürel/).scrollIntoViewIfNeeded();
  await shot(page, 'origin-facts');
  await button(/^Guji Natürel/).click();
  await expect(button(/İskele Kahve/)).toBeVisible();
  await button(/Bütün kahvelerini gör/).scrollIntoViewIfNeeded();
  await shot(page, 'coffee-facts');
  await button(/Bütün kahvelerini gör/).click();
  await expect(heading('Lodos Kavurucu')).toBeVisible();
  await expect(button(/Nyeri AA/)).toBeVisible();
  await shot(page, 'brand');
  await button(/İskele Kahve/).click();
  await expect(heading('İskele Kahve')).toBeVisible();
});
