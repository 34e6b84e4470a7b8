import { DAY, MINUTE } from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { readAll } from '@bahane/functions/src/runtime';
import { reports } from '@bahane/functions/src/safety';
import { addMessages, scriptedLines } from '../../dev/seed/chat';
import { CONVERSATIONS } from '../../dev/seed/conversations';
import { addMatch } from '../../dev/seed/matching';
import { expect, shot, test } from '../support';
import { button } from './chatScreen';

test('from the Chats tab, a member reads and removes a deleted member’s chat, reports a message and blocks its sender', async ({
  stage,
  phone,
}) => {
  const elif = await stage.addMember({ language: 'tr' });
  async function meet(displayName: string, conversation?: number) {
    const partner = await stage.addMember({ displayName });
    const match = await addMatch(stage, elif, partner);
    if (conversation !== undefined) {
      const lines = scriptedLines(
        match,
        elif.id,
        CONVERSATIONS[conversation],
        stage.now() - MINUTE - conversation * DAY,
      );
      await addMessages(stage, match, lines, conversation === 0 ? 2 : 0);
    }
    return partner;
  }
  const [leaver] = await Promise.all([
    meet('Can', 2),
    meet('Ayşegül Nur Karaosmanoğlu', 0),
    meet('Bora', 1),
    meet('Defne'),
    meet('İbrahim Halil Şahin'),
  ]);
  await changeProfile(stage.backend, leaver.id, () => ({ status: 'deleted' }));

  const page = await phone(elif, {
    path: '/chats',
    permissions: { notifications: 'undetermined' },
  });
  await expect(button(page, 'Defne, yeni eşleşme')).toBeVisible();
  await shot(page, 'chats-prompt');
  await button(page, 'Bana haber ver').click();
  await expect(button(page, 'Bana haber ver')).toBeHidden();
  await shot(page, 'chats');

  await button(page, /^Silinmiş üye, Acemi şansı/).click();
  await expect(button(page, /^Silinmiş üye: Acemi şansı/)).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  await shot(page, 'chat-deleted-member');
  await button(page, 'Sohbet seçenekleri').click();
  await button(page, 'Sohbeti kaldır').click();
  await page
    .getByRole('dialog', { name: 'Bu sohbet kaldırılsın mı?' })
    .getByRole('button', { name: 'Sohbeti kaldır' })
    .click();
  await expect(button(page, /^Bora/)).toBeVisible();
  await expect(button(page, /^Silinmiş üye/)).toBeHidden();

  await button(page, /^Ayşegül.*2 okunmamış mesaj/).click();
  const message = button(page, /: Cumartesi Moda/);
  await expect(message).toBeInViewport();
  await shot(page, 'chat-turkish');
  await message.click();
  await shot(page, 'chat-message-menu');
  await button(page, 'Mesajı şikâyet et').click();
  await page.getByRole('radio').first().click();
  await page.getByRole('checkbox', { name: /de engelle/ }).click();
  await button(page, 'Şikâyeti gönder').click();
  await expect
    .poll(async () => JSON.stringify(await readAll(reports(stage.db))))
    .toContain('Cumartesi Moda');
  await expect(button(page, /^Bora/)).toBeVisible();
  await expect(button(page, /^Ayşegül/)).toBeHidden();
});
