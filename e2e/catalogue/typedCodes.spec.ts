import { cameraDenied } from '../../dev/scenarios/catalogue';
import { GUJI, PLAIN_COFFEE, UNKNOWN_CODE } from '../../dev/seed/sampleCoffees';
import { backendOrigins } from '../offline/tabs';
import { expect, setSwitches, shot, test } from '../support';

test('check 9: without the camera a code is typed, offline too', async ({ scenario }) => {
  const { member: page } = await scenario(cameraDenied);
  const button = (name) => page.getByRole('button', { name });
  const heading = (name) => page.getByRole('heading', { name });
  const type = async (code) => {
    await page.getByLabel('Barcode number').fill(code);
    await button('Find the coffee').click();
  };

  await expect(page.getByLabel('Barcode number')).toBeVisible();
  await expect(button('Open Settings')).toBeVisible();
  await type('18151535');
  await expect(page.getByText(/Check the digits/)).toBeVisible();
  await expect(button('Suggest this coffee')).toBeHidden();
  await shot(page, 'scan-typed');

  await type('978-0-306-40615-7');
  await expect(page.getByText('This looks like a book’s barcode.')).toBeVisible();
  await expect(button('Suggest this coffee')).toBeVisible();
  await shot(page, 'scan-typed-unknown');

  await type(` ${PLAIN_COFFEE.barcode.replace(/\d{4}/g, '$& ')}`);
  await expect(heading(PLAIN_COFFEE.name)).toBeVisible();
  await expect(page.getByText(/Nobody in İstanbul has liked it/)).toBeVisible();
  await shot(page, 'coffee-without-notes');

  await button('Back').click();
  await expect(page.getByLabel('Barcode number')).toBeEmpty();
  await setSwitches(page, { offline: true });
  await type(`0${PLAIN_COFFEE.barcode}`);
  await expect(heading(PLAIN_COFFEE.name)).toBeVisible();
  await expect(button('I like this')).toBeDisabled();
  await shot(page, 'coffee-offline');
  await button('Back').click();
  await type(GUJI.barcode);
  await expect(heading('Kept on your shelf')).toBeVisible();
  await expect(button('Suggest this coffee')).toBeHidden();
  await shot(page, 'scan-offline');

  await setSwitches(page, { offline: false });
  await expect(heading(GUJI.name)).toBeVisible();
});

test('a kept code does not pass for the whole shelf while the rest loads', async ({
  stage,
  phone,
}) => {
  const page = await phone(await stage.addMember(), {
    path: '/scan',
    permissions: { camera: 'denied' },
  });
  await page.getByLabel('Barcode number').fill(UNKNOWN_CODE);
  await page.getByLabel('Barcode number').press('Enter');
  await page.waitForFunction(
    (code) =>
      sessionStorage.getItem('bahane.cache.keptScans')?.includes(code) &&
      sessionStorage.getItem('bahane.cache.live')?.includes('ownProfile'),
    UNKNOWN_CODE,
  );

  await page.route(
    ({ origin }) => backendOrigins().includes(origin),
    () => undefined,
  );
  await page.goto('/shelf');
  await expect(page.getByText(UNKNOWN_CODE.slice(-6))).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});
