import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { chunk, groupBy, kebabCase } from 'es-toolkit';
import sharp from 'sharp';
import { localPath } from '../../dev/stack/paths';
import { viewportFor } from './phone';

const WIDTHS = [390, 320];
const PHONES_PER_ROW = 5;
const PHONES_PER_SHEET = 10;
const MOST_TAKES = 6;

const pictures: { view: string; image: Buffer }[] = [];

async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Phones scroll by touch, so a scroll view needs no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary = '' }) =>
          `${id}: ${html.replace(/ class="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );
}

/** A picture of the page once it has stopped moving. */
async function stillPicture(page: Page) {
  const takePicture = () => page.screenshot({ animations: 'disabled' });
  let previous = await takePicture();
  for (let take = 1; take < MOST_TAKES; take++) {
    const next = await takePicture();
    if (next.equals(previous)) break;
    previous = next;
  }
  return previous;
}

async function save(name: string, image: Buffer) {
  const file = localPath('screenshots', `${name}.png`);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, image);
}

export async function expectAccessible(page: Page, name: string) {
  // Polled, because text that is still fading in has too little contrast.
  await expect
    .configure({ soft: true })
    .poll(() => accessFaults(page), {
      message: `"${name}" is accessible`,
      timeout: 15_000,
      intervals: [500, 2000, 10_000],
    })
    .toEqual([]);
}

export async function savePicture(page: Page, name: string, view: string) {
  await expect(page.locator('[data-drawing]:visible'), 'maps are drawn').toHaveCount(0);
  const image = await stillPicture(page);
  pictures.push({ view, image });
  await save(`${name}-${view}`, image);
}

/** Checks the screen with axe and, under `npm run screenshots`, saves it at both phone widths. */
export async function shot(page: Page, name: string) {
  await expectAccessible(page, name);
  if (!process.env.SCREENSHOTS) return;
  const original = page.viewportSize();
  for (const width of WIDTHS) {
    await page.setViewportSize(viewportFor(width));
    await savePicture(page, name, String(width));
  }
  if (original) await page.setViewportSize(original);
}

/** Lays the pictures of the journey that just ended side by side, on sheets of one view. */
export async function saveContactSheets(journey: string) {
  for (const [view, all] of Object.entries(groupBy(pictures.splice(0), ({ view }) => view))) {
    const sheets = chunk(
      all.map(({ image }) => image),
      PHONES_PER_SHEET,
    );
    for (const [index, images] of sheets.entries()) {
      if (images.length < 2) continue;
      const across = Math.min(PHONES_PER_ROW, images.length);
      const sheet = sharp(images, { join: { across, shim: 12, background: 'dimgray' } });
      const name = `sheets/${kebabCase(journey).slice(0, 60)}-${index + 1}-${view}`;
      await save(name, await sheet.png().toBuffer());
    }
  }
}
