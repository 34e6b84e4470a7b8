import { json } from 'node:stream/consumers';
import { chatPath } from '@bahane/domain';
import { emailOf } from '../../dev/seed/account';
import { addMessages } from '../../dev/seed/chat';
import { addMatch } from '../../dev/seed/matching';
import { askForCode } from '../account/joining';
import { expect, shot, test } from '../support';
import { button, dialog } from './controls';

test('an account is exported and deleted, and its address can sign up again', async ({
  stage,
  phone,
  inbox,
}) => {
  const [leaver, friend] = await Promise.all([
    stage.addMember({ displayName: 'Zümrüt', tier: 'premium' }),
    stage.addMember(),
  ]);
  const email = emailOf(leaver.id);
  const match = await addMatch(stage, leaver, friend);
  await addMessages(stage, match, [
    { senderId: leaver.id, text: 'See you in Moda', sentAt: stage.now() },
  ]);
  const [L, F] = await Promise.all([
    phone(leaver, { path: '/settings' }),
    phone(friend, { path: chatPath(match.id) }),
  ]);
  await expect(button(F, 'Zümrüt: See you in Moda')).toBeVisible();

  await button(L, /^Delete/).click();
  await expect(L.getByText('You have a subscription')).toBeVisible();
  await shot(L, 'delete-account');
  await button(L, /^(Export|Download)/).click();
  await shot(L, 'export-data');
  const [download] = await Promise.all([
    L.waitForEvent('download'),
    button(L, 'Get my file').click(),
  ]);
  expect(await json(await download.createReadStream())).toMatchObject({
    email,
    messages: [{ text: 'See you in Moda' }],
  });

  await button(L, 'Back').click();
  await button(L, 'Delete my account').click();
  await expect(dialog(L, 'Delete your account?')).toContainText('the store keeps charging you');
  await button(L, 'Delete for good').click();
  await expect(button(F, 'Deleted member: See you in Moda')).toBeVisible();
  await expect(F.getByText('Zümrüt')).toBeHidden();

  await askForCode(L, email);
  await L.getByLabel('Sign-in code').fill(await inbox.codeFor(email));
  await expect(L.getByLabel('Display name')).toHaveValue('');
});
