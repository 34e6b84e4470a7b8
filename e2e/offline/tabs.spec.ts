import type { Route } from '@playwright/test';
import { addMessages } from '../../dev/seed/chat';
import { addEvent } from '../../dev/seed/events';
import { addMatch } from '../../dev/seed/matching';
import { addVenue } from '../../dev/seed/spots';
import { expect, test } from '../support';
import { backendOrigins, openTab } from './tabs';

const SHOWN = {
  Discover: 'Defne',
  Chats: 'See you at three',
  Events: 'Sunday cupping',
  Spots: 'Rıhtım Kahve',
  Profile: 'Zehra',
};

const OUTAGES = {
  refuses: (route: Route) => route.abort('connectionrefused'),
  'never answers': () => undefined,
};

test('every tab paints from the cache when the backend is out of reach', async ({
  stage,
  phone,
}) => {
  const member = await stage.addMember({ displayName: SHOWN.Profile });
  const friend = await stage.addMember();
  await stage.addMember({ displayName: SHOWN.Discover });
  const line = { senderId: friend.id, text: SHOWN.Chats, sentAt: stage.now() };
  await addMessages(stage, await addMatch(stage, member, friend), [line]);
  await addEvent(stage, friend, { title: SHOWN.Events });
  await addVenue(stage, { name: SHOWN.Spots });

  const page = await phone(member);
  async function expectEveryTab() {
    for (const [tab, text] of Object.entries(SHOWN)) {
      await expect(page.getByRole('tablist')).toBeVisible();
      await openTab(page, tab);
      const name = new RegExp(`^${text}(,\\s\\d+)?$`);
      await expect(page.getByText(name).or(page.getByRole('button', { name }))).toBeVisible();
    }
  }
  await expectEveryTab();
  await page.waitForFunction(() =>
    sessionStorage.getItem('bahane.cache.api')?.includes('"endpointName":"nearbyVenues"'),
  );

  for (const [name, outage] of Object.entries(OUTAGES)) {
    await test.step(`the app starts while the backend ${name}`, async () => {
      await page.route(({ origin }) => backendOrigins().includes(origin), outage);
      await page.reload();
      await expectEveryTab();
    });
  }
});
