import { istanbulDay } from '@bahane/domain';
import sharp from 'sharp';
import { onboarding } from '../../dev/scenarios/account';
import { expect, setSwitches, shot, test } from '../support';
import { askForCode, button } from './joining';

test('check 1, Onboarding: a new member reaches an empty Discover', async ({
  scenario,
  inbox,
  stage,
}) => {
  const { newcomer: page } = await scenario(onboarding);
  await expect(page.getByText('Coffee is the excuse.')).toBeVisible();
  await shot(page, 'welcome');
  await askForCode(page, 'INFO@X.TEST ');
  await page.getByLabel('Sign-in code').fill(await inbox.codeFor('info@x.test'));

  await button(page, 'Continue').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await expect(page.getByText('Enter your birth year in four digits')).toBeVisible();
  await page.getByLabel('Display name').fill('Ada');
  await page.getByLabel('Birth year').fill('1996');
  await shot(page, 'onboarding-about');
  await button(page, 'Continue').click();

  await page.getByRole('checkbox', { name: 'Pour over' }).click();
  await page.getByRole('checkbox', { name: 'AeroPress' }).click();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'AeroPress' })).toBeChecked();
  await shot(page, 'onboarding-taste');
  await button(page, 'Continue').click();

  await button(page, 'Use my location').click();
  await expect(page.getByRole('button', { name: /Kars/ })).toBeVisible();
  await button(page, 'Start discovering').click();
  await expect(page.getByText('Accept the terms to go on.')).toBeVisible();
  await page.getByRole('checkbox', { name: /Terms of use/ }).click();
  await page.getByRole('checkbox', { name: /Privacy notice/ }).click();
  await shot(page, 'onboarding-home');
  await button(page, 'Start discovering').click();

  await expect(page.getByRole('heading', { name: 'Discover', exact: true })).toBeVisible();
  await expect(page.getByText(/Kars/).first()).toBeVisible();
  await shot(page, 'discover-only-member');
  const [profile] = (await stage.db.collection('profiles').get()).docs;
  expect(profile.data()).toMatchObject({
    displayName: 'Ada',
    methods: ['pourOver', 'aeroPress'],
    cityId: '36',
  });
});

test('onboarding in Turkish, turning 18, with a photo and without a position', async ({
  phone,
  stage,
}) => {
  const { uid } = await stage.backend.auth.createUser({ email: 'a@x.test', emailVerified: true });
  const page = await phone({ id: uid }, { locale: 'tr-TR', permissions: { location: 'denied' } });

  const picking = page.waitForEvent('filechooser');
  await button(page, 'Fotoğraf ekle').click();
  const buffer = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  await (await picking).setFiles({ name: 'ben.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Fotoğrafı kaldır')).toBeVisible();
  await page.getByLabel('Görünen adın').fill('Şükriye Gülümser Çağlayanoğlu');
  await page
    .getByLabel('Doğum yılın')
    .fill(String(Number(istanbulDay(stage.now()).slice(0, 4)) - 18));
  await page.getByRole('radio', { name: 'Henüz değil' }).click();
  await button(page, 'Devam et').click();
  await expect(page.getByText('18 yaşını doldurmuş olmalısın')).toBeVisible();
  await shot(page, 'onboarding-under-age');
  await page.getByRole('radio', { name: 'Evet' }).click();
  await button(page, 'Devam et').click();
  await page.getByRole('checkbox', { name: 'Espresso' }).click();
  await button(page, 'Devam et').click();

  await button(page, 'Konumumu kullan').click();
  await page.getByRole('dialog').locator('input').fill('ISTANBUL');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^İstanbul/ })
    .click();
  await expect(page.getByText('Konum kapalı')).toBeVisible();
  await button(page, 'Aydınlatma metni').click();
  await expect(page.getByText('Veri sorumlusu', { exact: true })).toBeVisible();
  await shot(page, 'privacy-notice');
  await button(page, 'Geri').click();
  for (const box of await page.getByRole('checkbox').all()) await box.click();

  await setSwitches(page, { offline: true });
  await button(page, 'Keşfetmeye başla').click();
  await expect(page.getByText('Bağlanıp tekrar dene')).toBeVisible();
  await shot(page, 'onboarding-offline');
  await setSwitches(page, { offline: false });
  await button(page, 'Keşfetmeye başla').click();

  const photo = page.waitForResponse(/\/photo\?/);
  await page.getByRole('tab', { name: 'Profil' }).click();
  expect(await sharp(await (await photo).body()).metadata()).toMatchObject({
    format: 'webp',
    width: 1080,
  });
  await shot(page, 'profile-photo');
});
