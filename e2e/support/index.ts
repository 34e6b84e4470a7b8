import { test as base, expect, type Page } from '@playwright/test';
import { devStack, functionsUrlOf } from '../../dev/addresses';
import type { Scenario } from '../../dev/scenarios/scenario';
import { openStage, type Stage } from '../../dev/seed/stage';
import { devClock } from '../../dev/stack/devClock';
import { launchOptions } from './chromium';
import { inbox } from './inbox';
import { phonesIn, type OpenPhone } from './phone';
import { saveContactSheets } from './shot';

export { devClock, expect };
export { setSwitches } from './phone';
export { shot } from './shot';

interface Fixtures {
  /** The server in this process, on a database that starts empty. */
  stage: Stage;
  inbox: typeof inbox;
  phone: OpenPhone;
  /** Loads the starting state of an acceptance check, and opens its phones. */
  scenario: (scenario: Scenario) => Promise<Record<string, Page>>;
  /** Runs the scheduled jobs in the Functions emulator. */
  runJobs: () => Promise<void>;
}

export const test = base.extend<Fixtures>({
  launchOptions: ({}, provide) => provide(launchOptions()),

  stage: [
    async ({}, provide) => {
      devClock.setTo(Date.now());
      const stage = openStage();
      await Promise.all([stage.wipe(), inbox.empty()]);
      await provide(stage);
      await stage.close();
    },
    { auto: true },
  ],

  inbox,

  phone: async ({ browser }, provide, { title }) => {
    const phones = phonesIn(browser);
    await provide(phones.open);
    const faults = [...phones.faults];
    await phones.close();
    await saveContactSheets(title);
    expect(faults, 'no phone throws an error or leaves loopback').toEqual([]);
  },

  scenario: ({ stage, phone }, provide) =>
    provide(async (scenario) => {
      const pages: Record<string, Page> = {};
      for (const [label, { memberId, path, switches }] of Object.entries(
        await scenario.load(stage),
      )) {
        pages[label] = await phone(memberId ? { id: memberId } : null, { path, ...switches });
      }
      return pages;
    }),

  runJobs: ({ request }, provide) =>
    provide(async () => {
      await request.post(`${functionsUrlOf(devStack())}/runJobs`, { failOnStatusCode: true });
    }),
});
