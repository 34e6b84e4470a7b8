import { setRole } from '@bahane/functions/src/moderation';
import { emailOf } from '../../dev/seed/account';
import { addCatalogue } from '../../dev/seed/catalogue';
import { PLAIN_COFFEE } from '../../dev/seed/sampleCoffees';
import { receivePushes } from '../notifications/pushes';
import { expect, shot, test } from '../support';
import { button, checkbox, heading, radio, textbox } from './controls';

test('a venue goes from added to approved to recommended by another member', async ({
  stage,
  phone,
}) => {
  const [author, moderator, fan] = await Promise.all([
    stage.addMember(),
    stage.addMember({ displayName: 'Mert' }),
    stage.addMember(),
  ]);
  const [A, M] = await Promise.all([
    phone(author, { path: '/add-venue' }),
    phone(moderator, { path: '/profile' }),
  ]);
  const inbox = await receivePushes(stage, A, author);
  await button(A, 'Pin the middle of the map').click();
  await textbox(A, 'Name').fill('yokus kahve');
  await checkbox(A, 'Espresso').click();
  await button(A, 'Send for review').click();
  await expect(button(A, 'Send for review')).toBeHidden();

  await expect(button(M, 'Edit profile')).toBeVisible();
  await expect(button(M, /^Admin queue/)).toBeHidden();
  await setRole(stage.backend, emailOf(moderator.id), 'admin');
  await button(M, /^Admin queue/).click();
  await expect(button(M, 'Cafes')).toBeVisible();
  await shot(M, 'admin-queue-empty');
  await button(M, 'Cafes').click();
  await button(M, /^yokus kahve/).click();
  await shot(M, 'admin-venue');
  await button(M, 'Correct').click();
  await textbox(M, 'Name').fill('Yokuş Kahve');
  await shot(M, 'admin-venue-correct');
  await button(M, 'Save and approve').click();
  await expect(M.getByText('Time for a coffee.')).toBeVisible();

  await expect(inbox.banner(/Yokuş Kahve is now on Bahane/)).toBeVisible();
  const [{ path }] = await inbox.pushes();
  const F = await phone(fan, { path });
  await expect(heading(F, 'Yokuş Kahve')).toBeVisible();
  await checkbox(F, 'Recommend').click();
  await expect(F.getByText('1 recommendation')).toBeVisible();

  await setRole(stage.backend, emailOf(moderator.id), 'user');
  await expect(heading(M, 'Admin queue')).toBeHidden();
});

test('a suggested coffee, once approved, is a scan hit', async ({ stage, phone }) => {
  const [author, moderator] = await Promise.all([
    stage.addMember(),
    stage.addMember({ role: 'admin', language: 'tr' }),
    addCatalogue(stage, [{ ...PLAIN_COFFEE, brand: 'Yokuş Kahve' }]),
  ]);
  const A = await phone(author, { path: '/scan', permissions: { camera: 'denied' } });
  const scan = async () => {
    await A.getByLabel('Barcode number').fill('2000000000015');
    await button(A, 'Find the coffee').click();
  };
  const scanner = A.url();
  await scan();
  await button(A, 'Suggest this coffee').click();
  await A.getByLabel('Coffee’s name').fill('Sidama Bensa');
  await textbox(A, 'Roaster or brand').fill('Yokuş Kavurma');
  await button(A, 'Send suggestion').click();
  await expect(button(A, 'See my suggestions')).toBeVisible();

  const M = await phone(moderator, { path: '/admin' });
  await radio(M, 'Markalar · 1').click();
  await button(M, /^Yokuş Kavurma/).click();
  await button(M, 'Reddet').click();
  await button(M.getByRole('dialog'), 'Reddet').click();
  await expect(M.getByText('Burayı boş bırakma.')).toBeVisible();
  await shot(M, 'admin-reject');
  await button(M, 'Kapat').click();
  await button(M, 'Birleştir').click();
  await button(M, 'Kaydet ve onayla').click();
  await radio(M, 'Kahveler · 1').click();
  await button(M, /^Sidama Bensa.*Yokuş Kahve.*Barkodu kontrol et/).click();
  await shot(M, 'admin-coffee');
  await button(M, 'Onayla').click();
  await expect(M.getByText('Bir kahveyi hak ettin.')).toBeVisible();

  await A.goto(scanner);
  await scan();
  await expect(heading(A, 'Sidama Bensa')).toBeVisible();
  await expect(button(A, 'I like this')).toBeVisible();
});
