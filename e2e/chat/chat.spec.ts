import { chatPath } from '@bahane/domain';
import { messages } from '@bahane/functions/src/chat/collections';
import { readAll } from '@bahane/functions/src/runtime';
import { realTimeChat } from '../../dev/scenarios/chat';
import { addMessages, numberedLines } from '../../dev/seed/chat';
import { addMatch } from '../../dev/seed/matching';
import { expect, setSwitches, shot, test } from '../support';
import { button, composer, send } from './chatScreen';

test('Check 5, real-time chat: a message sent on one phone appears on the other', async ({
  scenario,
}) => {
  const { A, B } = await scenario(realTimeChat);
  const opener = 'So you’re into pour over too. What’s your go-to recipe?';
  await expect(button(B, opener)).toBeVisible();
  await shot(B, 'chat-new');

  await button(A, opener).click();
  await button(A, 'Send').click();
  await expect(button(B, `Ada: ${opener}`)).toBeInViewport();
  await expect(A.getByText('Seen')).toBeVisible();

  await send(B, '15 g to 250 g, <b>three</b> pours');
  await expect(button(A, 'Bora: 15 g to 250 g, <b>three</b> pours')).toBeInViewport();
  await shot(A, 'chat');

  await button(B, 'Back').click();
  await send(A, 'Teach me on Saturday?');
  await B.getByRole('tab', { name: 'Chats, 1 new' }).click();
  await button(B, /^Ada, 1 unread message, Teach me on Saturday\?/).click();
  await expect(A.getByText('Seen')).toBeVisible();

  await button(A, 'Chat options').click();
  await button(A, 'Unmatch').click();
  await A.getByRole('dialog', { name: 'Unmatch Bora?' })
    .getByRole('button', { name: 'Unmatch' })
    .click();
  await expect(A.getByText('No chats yet')).toBeVisible();
  await expect(B.getByText('This chat has ended')).toBeVisible();
  await shot(A, 'chats-empty');
  await shot(B, 'chat-ended');
});

test('a message cut off by the network survives a restart and arrives exactly once', async ({
  stage,
  phone,
}) => {
  const [ada, bora] = [await stage.addMember(), await stage.addMember({ displayName: 'Bora' })];
  const match = await addMatch(stage, ada, bora);
  await addMessages(stage, match, [
    { senderId: bora.id, text: 'Where are you?', sentAt: stage.now() },
  ]);
  const page = await phone(ada, { path: chatPath(match.id) });
  await expect(button(page, 'Bora: Where are you?')).toBeVisible();

  await page.route(/documents:commit/, () => {});
  await send(page, 'On the ferry');
  await expect(page.getByText('Sending…')).toBeVisible();
  await composer(page).fill('Order me a');
  await setSwitches(page, { offline: true });
  await button(page, 'Not sent — retry').click();
  await expect(button(page, 'Send')).toBeDisabled();
  await shot(page, 'chat-offline');

  await page.reload();
  await page.unrouteAll();
  await button(page, 'Not sent — retry').click();
  await expect(button(page, 'Bora: Where are you?')).toBeVisible();
  await expect(composer(page)).toHaveValue('Order me a');

  await setSwitches(page, { offline: false });
  await expect(page.getByText('· Sent')).toBeVisible();
  await expect(button(page, 'You: On the ferry')).toHaveCount(1);
  expect(await readAll(messages(stage.db, match.id))).toHaveLength(2);
});

test('the view holds still while older messages load and a new one arrives', async ({
  stage,
  phone,
}) => {
  const [ada, bora] = [await stage.addMember(), await stage.addMember({ displayName: 'Bora' })];
  const match = await addMatch(stage, ada, bora);
  await addMessages(stage, match, numberedLines(match, 100, stage.now()));
  const page = await phone(ada, { path: chatPath(match.id) });
  const message = (n: number) => page.getByText(`Message ${n}`, { exact: true });
  const top = async () => (await message(71).boundingBox())?.y;
  await expect(message(100)).toBeInViewport();

  // Offline, the top of the first page can be reached and measured before the next one comes.
  await setSwitches(page, { offline: true });
  await message(100).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(button(page, 'Earlier messages')).toBeEnabled({ timeout: 1000 });
  }).toPass();
  await setSwitches(page, { offline: false });
  await expect(button(page, 'Plan meetup')).toBeEnabled();
  await shot(page, 'chat-history');
  const place = await top();

  await button(page, 'Earlier messages').click();
  await expect(message(70)).toBeAttached();
  await expect.poll(top).toBeCloseTo(place, 0);

  await addMessages(
    stage,
    match,
    [{ senderId: bora.id, text: 'Still there?', sentAt: stage.now() }],
    1,
  );
  await expect(button(page, 'Go to the newest message, 1 new')).toBeVisible();
  expect(await top()).toBeCloseTo(place, 0);
  await button(page, 'Go to the newest message, 1 new').click();
  await expect(button(page, 'Bora: Still there?')).toBeInViewport();

  const recipe = { senderId: bora.id, text: 'Pour\n'.repeat(12), sentAt: stage.now() };
  await addMessages(stage, match, [recipe], 1);
  await expect(button(page, /^Bora: Pour/)).toBeInViewport({ ratio: 1 });
});
