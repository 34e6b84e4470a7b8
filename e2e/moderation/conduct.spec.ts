import { chatPath, spotsOperations } from '@bahane/domain';
import { addMatch } from '../../dev/seed/matching';
import { addVenue } from '../../dev/seed/spots';
import { communityOn } from '../../tests/server/moderation/community';
import { expect, setSwitches, shot, test } from '../support';
import { button, checkbox, dialog, heading, radio, textbox } from './controls';

test('a reported message ends in a suspension that stops its author at once', async ({
  stage,
  phone,
}) => {
  const [author, reporter, moderator] = await Promise.all([
    stage.addMember({ displayName: 'Abdülkadir Küçükkaramanlıoğlu', language: 'tr' }),
    stage.addMember({ displayName: 'Ada' }),
    stage.addMember({ displayName: 'Mert', role: 'admin', language: 'tr' }),
  ]);
  const path = chatPath((await addMatch(stage, author, reporter)).id);
  const [A, R] = await Promise.all([phone(author, { path }), phone(reporter, { path })]);
  await textbox(A, 'Mesaj').fill('Numaranı verene kadar yazmaya devam edeceğim.');
  await button(A, 'Gönder').click();

  await button(R, /Numaranı verene kadar/).click();
  await button(R, 'Report message').click();
  await button(R, 'Send report').click();
  await expect(R.getByText('Choose a reason.')).toBeVisible();
  await radio(R, 'Threat or danger').click();
  await textbox(R, 'Details (optional)').fill('I said no <b>twice</b>.');
  await checkbox(R, /^Also block/).click();
  await shot(R, 'report');
  await button(R, 'Send report').click();
  await expect(R.getByText(/^Report sent, and/)).toBeVisible();
  await expect(R.getByText(/Numaranı verene kadar/)).toBeHidden();

  const M = await phone(moderator, { path: '/admin' });
  await expect(radio(M, 'Şikâyetler · 1')).toBeVisible();
  await shot(M, 'admin-queue');
  await button(M, /Numaranı verene kadar/).click();
  await expect(M.getByText('I said no <b>twice</b>.')).toBeVisible();
  await shot(M, 'admin-report');
  await button(M, 'Karar ver').click();
  await radio(M, 'Askıya al').click();
  await button(M, 'Taciz').click();
  await shot(M, 'admin-decision');
  await button(M, 'Üyeyi askıya al').click();

  await expect(heading(A, 'Hesabın askıya alındı')).toBeVisible();
  await expect(A.getByText(/tacize yer yok/)).toBeVisible();
  await expect(textbox(A, 'Mesaj')).toBeHidden();
  await shot(A, 'suspended');

  await button(M, 'Askıdaki üyeler').click();
  await button(M, 'Hesabı yeniden aç').click();
  await button(M, 'İtiraz haklı').click();
  await shot(M, 'admin-suspended');
  await button(dialog(M, author.displayName), 'Hesabı yeniden aç').click();
  await expect(heading(A, 'Hesabın askıya alındı')).toBeHidden();
  await button(M, 'Geri').click();
  await button(M, 'İşlem geçmişi').click();
  await expect(M.getByText('Üyenin itirazı haklı bulundu.')).toBeVisible();
  await shot(M, 'audit-log');
});

test('a reported tip earns a warning, and a block hides it until it is lifted', async ({
  stage,
  phone,
}) => {
  const { addAdmin, queue, resolve } = communityOn(stage);
  const [author, reader, moderator, venue] = await Promise.all([
    stage.addMember({ displayName: 'Berk' }),
    stage.addMember(),
    addAdmin(),
    addVenue(stage),
  ]);
  await stage.call(author, spotsOperations.recommendVenue, {
    venueId: venue.id,
    tip: 'Cheap followers here',
  });
  const [A, R] = await Promise.all([
    phone(author, { path: '/settings' }),
    phone(reader, { path: `/venues/${venue.id}` }),
  ]);
  const tip = R.getByText('Cheap followers here');

  await button(R, 'Options for the tip by Berk').click();
  await button(R, 'Report tip').click();
  await radio(R, 'Spam or scam').click();
  await setSwitches(R, { offline: true });
  await expect(button(R, 'Send report')).toBeDisabled();
  await expect(dialog(R, 'Report tip').getByText(/You’re offline/)).toBeVisible();
  await setSwitches(R, { offline: false });
  await button(R, 'Send report').click();
  await expect(R.getByText(/A moderator will look at it/)).toBeVisible();

  await resolve(moderator, (await queue(moderator, 'report'))[0], 'warn');
  await expect(dialog(A, 'A warning from the moderators')).toContainText('No adverts.');
  await shot(A, 'warning');
  await button(A, 'I understand').click();
  await expect
    .poll(async () => (await stage.db.doc(`conductRecords/${author.id}`).get()).get('seenUntil'))
    .toBeGreaterThan(0);

  await button(R, 'Options for the tip by Berk').click();
  await button(R, 'Block').click();
  await button(dialog(R, 'Block Berk?'), 'Block').click();
  await expect(tip).toBeHidden();
  const venuePage = R.url();
  await R.goto(new URL('/blocked', venuePage).href);
  await expect(button(R, 'Unblock Berk')).toBeVisible();
  await shot(R, 'blocked-members');
  await button(R, 'Unblock Berk').click();
  await button(R, 'Unblock').click();
  await expect(heading(R, 'You haven’t blocked anyone')).toBeVisible();
  await R.goto(venuePage);
  await expect(tip).toBeVisible();
});
