import { CALL_TIMEOUT } from '@bahane/domain';
import { emailOf } from '../../dev/seed/account';
import { expect, shot, test } from '../support';
import { askForCode, button } from './joining';

test('a returning member signs in through trouble, edits, changes language and signs out', async ({
  phone,
  stage,
  inbox,
}) => {
  const email = emailOf((await stage.addMember({ displayName: 'Deniz' })).id);
  const page = await phone(null);
  await page.clock.install();

  await page.route('**/requestCode', (route) => route.abort(), { times: 1 });
  await askForCode(page, email);
  await expect(page.getByText('We couldn’t reach Bahane')).toBeVisible();
  await shot(page, 'sign-in-failed');

  await page.route('**/requestCode', () => page.clock.fastForward(CALL_TIMEOUT), { times: 1 });
  await button(page, 'Send code').click();
  await expect(page.getByText('This is taking too long')).toBeVisible();
  await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue(email);

  await button(page, 'Send code').click();
  const code = await inbox.codeFor(email);
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right. 4 tries left.')).toBeVisible();
  await shot(page, 'code-wrong');
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByRole('heading', { name: 'Discover', exact: true })).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Curious' }).click();
  await button(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('Deniz Ay');
  await page.getByRole('checkbox', { name: 'Cold brew' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await shot(page, 'profile-edit');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Deniz Ay,\s\d+$/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Curious' })).toBeChecked();
  await shot(page, 'profile');

  await button(page, 'Settings').click();
  await page.getByRole('tab', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await shot(page, 'settings');
  await button(page, 'Çıkış yap').click();
  await button(page.getByRole('dialog'), 'Çıkış yap').click();
  await expect(page.getByText('Kahve bahane.')).toBeVisible();
  await shot(page, 'welcome-tr');
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Deniz');
});

test('cancelling at Google changes nothing; Apple opens the account of the same address', async ({
  phone,
  stage,
}) => {
  const member = await stage.addMember();
  const page = await phone(null);
  const visit = async (provider) => {
    const opening = page.waitForEvent('popup');
    await button(page, `Continue with ${provider}`).click();
    return opening;
  };

  const google = await visit('Google');
  await Promise.all([google.waitForEvent('close'), button(google, 'Cancel').click()]);

  const apple = await visit('Apple');
  await apple.getByLabel('E-mail').fill(emailOf(member.id));
  await button(apple, 'Allow').click();
  await expect(page.getByRole('heading', { name: 'Discover', exact: true })).toBeVisible();
});
