import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { film } from '../catalogue/camera';
import { expect, setSwitches } from '../support';

/** `@visitor`, `/link`, the name of a control to tap, or anything else. */
export type Step = string | ((page: Page) => Promise<unknown>);

const ROLES = ['button', 'tab', 'switch', 'checkbox', 'radio'] as const;

/** One of the app's strings, whatever fills its gaps. */
const worded = (text: string, whole = false) => {
  const pattern = text
    .split(/{{\w+}}/)
    .map(escapeRegExp)
    .join('.+');
  return new RegExp(whole ? `^${pattern}$` : pattern);
};

async function inFront(page: Page) {
  const sheet = page.getByRole('dialog').last();
  return (await sheet.count()) > 0 ? sheet : page;
}

// Loading the page again would take ten times as long.
function followLink(path: string) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function tap(page: Page, label: string) {
  const controls = (scope: Pick<Page, 'getByRole'>, whole: boolean) =>
    ROLES.map((role) => scope.getByRole(role, { name: worded(label, whole) }))
      .reduce((either, control) => either.or(control))
      .first();
  await controls(page, false).waitFor();
  const scope = await inFront(page);
  await controls(scope, (await controls(scope, true).count()) > 0).click();
}

export function take(page: Page, step: Step) {
  if (typeof step !== 'string') return step(page);
  return step.startsWith('/') ? page.evaluate(followLink, step) : tap(page, step);
}

export const typing = (label: string, text: string) => async (page: Page) => {
  const input = page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
  await input.waitFor();
  // Typing into a sheet that is still on its way up would scroll the whole app.
  if ((await page.getByRole('dialog').count()) > 0)
    await expect(input).toBeInViewport({ ratio: 1 });
  await input.fill(text);
};

export const seeing = (text: string) => (page: Page) =>
  page.getByText(worded(text)).filter({ visible: true }).first().waitFor();

export const switching = (changes: Parameters<typeof setSwitches>[1]) => (page: Page) =>
  setSwitches(page, changes);

export const filming = (code?: string) => () => film(code);

async function scrollDown(to: number) {
  for (const view of document.querySelectorAll('div'))
    if (getComputedStyle(view).overflowY === 'auto') view.scrollTop = to;
  await new Promise((drawn) => requestIdleCallback(drawn, { timeout: 1000 }));
}

/** More than once, since a page grows as its parts arrive. */
export const scrolling = (to: number) => async (page: Page) => {
  for (let times = 0; times < 3; times++) {
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await page.evaluate(scrollDown, to);
  }
};

export const toTheEnd = scrolling(10_000);

export const losingCalls = (page: Page) =>
  page.route(/\/(api|requestCode|verifyCode)$/, (route) => route.abort());

export const pickingPhoto = async (page: Page) =>
  page.once('filechooser', (chooser) => chooser.setFiles('app/assets/icon.png'));

/** Marks a stop that leaves something on the phone, such as a filter, which a restart then clears. */
export const thenRestart = async () => undefined;
