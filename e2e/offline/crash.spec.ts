import { addMessages } from '../../dev/seed/chat';
import { addMatch } from '../../dev/seed/matching';
import { addVenue } from '../../dev/seed/spots';
import { expect, shot, test } from '../support';
import { openTab } from './tabs';

/** What each part of the cache holds once its screen has been seen. */
const SAVED = { deck: 'Defne', api: 'Rıhtım Kahve', live: 'See you at three', drafts: 'On my way' };

test('after a crash on saved replies, one retry brings back every screen and the draft', async ({
  stage,
  phone,
}) => {
  const [member, friend] = [await stage.addMember(), await stage.addMember()];
  const match = await addMatch(stage, member, friend);
  await addMessages(stage, match, [
    { senderId: friend.id, text: SAVED.live, sentAt: stage.now() - 1 },
    { senderId: friend.id, text: 'Or at four?', sentAt: stage.now() },
  ]);
  await stage.addMember({ displayName: SAVED.deck });
  await addVenue(stage, { name: SAVED.api });

  const page = await phone(member);
  async function expectEveryScreen() {
    await expect(page.getByText(SAVED.deck)).toBeVisible();
    await openTab(page, 'Spots');
    await expect(page.getByRole('button', { name: SAVED.api })).toBeVisible();
    await openTab(page, 'Chats');
    await page.getByRole('button', { name: friend.displayName }).click();
    await expect(page.getByText(SAVED.live)).toBeVisible();
  }
  await expectEveryScreen();
  await page.getByRole('textbox').fill(SAVED.drafts);
  await page.waitForFunction(
    (texts) => texts.every((text) => Object.values(sessionStorage).join().includes(text)),
    Object.values(SAVED),
  );

  await page.addInitScript(({ api, live }) => {
    const spoil = (part, sound, spoilt) => {
      const key = `bahane.cache.${part}`;
      sessionStorage.setItem(key, sessionStorage.getItem(key).replaceAll(sound, spoilt));
    };
    spoil('deck', '["pourOver"]', 'null');
    spoil('api', `"${api}"`, '{}');
    spoil('live', `"${live}"`, '{}');
  }, SAVED);
  page.removeAllListeners('pageerror');
  await Promise.all([page.waitForEvent('pageerror'), page.goto('/')]);
  await expect(page.getByText('We spilled the coffee')).toBeVisible();
  await shot(page, 'crash');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expectEveryScreen();
  await expect(page.getByRole('textbox')).toHaveValue(SAVED.drafts);
});
