import type { Locator, Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { DEFAULT_SWITCHES } from '../../dev/standIns/switches';
import { expect, setSwitches } from '../support';
import { viewportFor } from '../support/phone';
import { expectAccessible, savePicture } from '../support/shot';
import { layoutFaults, scaleText } from './layout';
import { take, thenRestart, toTheEnd } from './steps';
import type { Stop, Words } from './stops';

const VIEWS = [
  { name: '390', width: 390, textScale: 1, longestWholeWord: 20 },
  { name: '320', width: 320, textScale: 1, longestWholeWord: 15 },
  { name: 'large', width: 390, textScale: 2, longestWholeWord: 12 },
];

/** Their screens have no links, so they get back to the start by restarting the app. */
const OUTSIDERS = ['guest', 'newcomer', 'suspended'];

/** Leads one phone along its stops. A stop that fails does not end the walk. */
export async function walk(page: Page, stops: Stop[], words: Words, folder: string) {
  const { design, account, chat } = words;
  const loading = page.getByRole('progressbar', { name: design.loading });
  const busy = page.locator('[aria-busy=true]:visible');
  const banner = page.getByRole('status').getByText(design.offline.banner);
  const retry = page.getByRole('button', { name: design.retry });
  const alert = page.getByRole('alert');
  /** What proves that a picture shows the state it is named for. */
  const signs: Record<string, Locator> = {
    loading,
    failed: retry,
    unreachable: banner,
    offline: banner,
    invalid: alert,
    unsaved: alert.or(page.getByText(chat.status.retry)),
  };

  async function arrive({ screen, state, steps }: Stop) {
    for (const step of steps) await take(page, step);
    if (state !== 'loading') await expect(loading.or(busy)).toHaveCount(0);
    if (state === 'offline') await setSwitches(page, { offline: true });
    const sign = signs[state.split(' ')[0]];
    if (sign) await expect.soft(sign.first(), `${screen} is ${state}`).toBeVisible();
    else await expect.soft(retry.or(banner), `${screen}: ${state} has loaded`).toHaveCount(0);
    await page.waitForFunction(() =>
      [...document.querySelectorAll('video')].every((camera) => camera.currentTime > 0),
    );
  }

  async function show({ width, textScale }: (typeof VIEWS)[number]) {
    await page.setViewportSize(viewportFor(width));
    await page.evaluate(scaleText, textScale);
  }

  async function look({ screen, state, steps }: Stop) {
    const name = `${folder}/${kebabCase(screen)}/${state === 'way' ? 'usual' : kebabCase(state)}`;
    for (const view of VIEWS) {
      await show(view);
      if (steps.includes(toTheEnd)) await toTheEnd(page);
      await savePicture(page, name, view.name);
      const faults = await page.evaluate(layoutFaults, view.longestWholeWord);
      expect.soft(faults, `${name}-${view.name}`).toEqual([]);
    }
    await show(VIEWS[0]);
    await expectAccessible(page, name);
  }

  async function leave({ visitor, outage, steps }: Stop) {
    await page.unrouteAll();
    const { permissions, billing } = DEFAULT_SWITCHES;
    await setSwitches(page, { offline: outage === 'unreachable', permissions, billing });
    if (OUTSIDERS.includes(visitor) || steps.includes(thenRestart)) await page.reload();
  }

  /** Stands on a screen with nothing to load, so that the next is opened afresh. */
  async function rest() {
    const resting = page.getByText(account.credits.icons);
    const discard = page.getByRole('button', { name: design.discard.confirm });
    await expect(async () => {
      if (await discard.isVisible()) await discard.click();
      await take(page, '/credits');
      await resting.waitFor({ timeout: 1000 });
    }).toPass({ timeout: 30_000 });
    await expect(alert, 'the last toast has gone').toHaveCount(0);
  }

  for (const stop of stops) {
    const visit = async () => {
      if (!OUTSIDERS.includes(stop.visitor)) await rest();
      await arrive(stop);
      await look(stop);
    };
    await expect.soft(visit(), `${stop.screen}: ${stop.state}`).resolves.toBeUndefined();
    await leave(stop);
  }
}
