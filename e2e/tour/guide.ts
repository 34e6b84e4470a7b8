import { tr } from '@bahane/app/src/ui/language/tr';
import { en } from '@bahane/app/src/ui/language/en';
import { CALL_TIMEOUT, type Language } from '@bahane/domain';
import type { Page } from '@playwright/test';
import { kebabCase, noop } from 'es-toolkit';
import { devStack } from '../../dev/addresses';
import { expect, setSwitches, shot } from '../support';
import { savePictures } from '../support/shot';

export const WORDS = { tr, en };

/** A link to follow, which starts with a slash; the name of a control to tap; or anything else. */
type Step = string | ((page: Page) => Promise<unknown>);

/** Each stop's name starts with its screen's, and its steps start where the last stop ended. */
export type Stops = Record<string, Step[]>;

// Loading the page again would take ten times as long.
function followLink(path: string) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

export const silenceBackend = (page: Page) =>
  page.route(({ port }) => Number(port) !== devStack().console, noop);

function take(page: Page, step: Step) {
  if (typeof step !== 'string') return step(page);
  if (step.startsWith('/')) return page.evaluate(followLink, step);
  return (['button', 'tab', 'switch', 'checkbox'] as const)
    .map((role) => page.getByRole(role, { name: step }))
    .reduce((either, control) => either.or(control))
    .first()
    .click();
}

/** Leads one phone along its stops. A stop that fails does not end the walk. */
export function guideOf(page: Page, language: Language, visitor: string) {
  const loading = page.getByLabel(WORDS[language].design.loading).filter({ visible: true });
  // What axe checks is the same in both languages.
  const picture = (name: string) =>
    (language === 'tr' ? shot : savePictures)(
      page,
      `tour/${language}/${kebabCase(`${visitor} ${name}`)}`,
    );

  async function walk(stops: Stops, atStop: (name: string) => Promise<void>) {
    for (const [name, steps] of Object.entries(stops)) {
      const visit = async () => {
        for (const step of steps) await take(page, step);
        await atStop(name);
      };
      await expect.soft(visit(), name).resolves.toBeUndefined();
    }
  }

  async function settled(name: string) {
    await expect.soft(loading, `${name} stops loading`).toHaveCount(0);
    await picture(name);
  }

  return {
    visit: (stops: Stops) => walk(stops, settled),

    /** At each stop the app waits for a silent backend, gives up, and then loses its network. */
    async visitUnanswered(stops: Stops) {
      await page.clock.install();
      await walk(stops, async (name) => {
        await picture(`${name} loading`);
        await page.clock.fastForward(CALL_TIMEOUT);
        await settled(`${name} failed`);
        await setSwitches(page, { offline: true });
        await settled(`${name} offline`);
        await setSwitches(page, { offline: false });
      });
    },
  };
}
