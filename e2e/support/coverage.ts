import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { localPath } from '../../dev/stack/paths';

// Inside Playwright's output folder, which it empties before each run.
const FOLDER = localPath('journeys', 'coverage');

/** Counts what runs in the page, until the returned function saves the counts. */
export async function recordCoverage(page: Page) {
  const profiler = await page.context().newCDPSession(page);
  await profiler.send('Profiler.enable');
  await profiler.send('Profiler.startPreciseCoverage', { callCount: true, detailed: true });
  return async () => {
    if (page.isClosed()) return;
    const { result } = await profiler.send('Profiler.takePreciseCoverage');
    const bundles = result.filter(({ url }) => url.includes('/_expo/'));
    await mkdir(FOLDER, { recursive: true });
    await writeFile(join(FOLDER, `${randomUUID()}.json`), JSON.stringify({ result: bundles }));
  };
}
