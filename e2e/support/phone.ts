import type { Browser, BrowserContext, Page } from '@playwright/test';
import { devStack } from '../../dev/addresses';
import { LOOPBACK } from '../../dev/stack/ports';
import {
  DEFAULT_SWITCHES,
  SWITCHES_CHANGED,
  SWITCHES_KEY,
  type Switches,
} from '../../dev/standIns/switches';
import { recordCoverage } from './coverage';

type SwitchChanges = Partial<Omit<Switches, 'permissions'>> & {
  permissions?: Partial<Switches['permissions']>;
};

interface PhoneOptions extends SwitchChanges {
  /** The deep link to open, such as `/events`. */
  path?: string;
  /** The phone's language. A Profile's own language wins over it. */
  locale?: string;
  timezoneId?: string;
  width?: number;
  /** Phones have Reduce Motion on unless this is set, which spares the wait for animations. */
  motion?: boolean;
}

export type OpenPhone = (member?: { id: string } | null, options?: PhoneOptions) => Promise<Page>;

export const viewportFor = (width: number) => ({ width, height: width < 360 ? 640 : 844 });

const STAND_IN = { key: SWITCHES_KEY, event: SWITCHES_CHANGED, defaults: DEFAULT_SWITCHES };

/** Runs in the page, so it can use nothing but its argument. */
function applySwitches(order: typeof STAND_IN & { changes: SwitchChanges; onlyOnce?: boolean }) {
  const { key, event, defaults, changes, onlyOnce } = order;
  if (!location.host) return;
  const saved = sessionStorage.getItem(key);
  if (saved && onlyOnce) return;
  const before = saved ? (JSON.parse(saved) as Switches) : defaults;
  const permissions = { ...before.permissions, ...changes.permissions };
  sessionStorage.setItem(key, JSON.stringify({ ...before, ...changes, permissions }));
  dispatchEvent(new Event(event));
}

/** Changes a running phone, as in `{ offline: true }`. The change outlasts `page.reload()`. */
export const setSwitches = (page: Page, changes: SwitchChanges) =>
  page.evaluate(applySwitches, { ...STAND_IN, changes });

/** Opens phones, each with storage of its own, and notes what goes wrong on any of them. */
export function phonesIn(browser: Browser) {
  const contexts: BrowserContext[] = [];
  const faults: string[] = [];
  const beforeClosing: (() => Promise<void>)[] = [];
  const noteIfOutside = (connection: { url(): string }) => {
    const { hostname } = new URL(connection.url());
    if (hostname && hostname !== LOOPBACK)
      faults.push(`A request left loopback: ${connection.url()}`);
  };

  const open: OpenPhone = async (member, options = {}) => {
    const {
      path = '/',
      locale = 'en-GB',
      timezoneId = 'Europe/Istanbul',
      width = 390,
      motion,
      ...changes
    } = options;
    const stack = devStack();
    const address = new URL(path, `http://${stack.host}:${stack.console}`);
    if (member) address.searchParams.set('as', member.id);

    const context = await browser.newContext({
      baseURL: address.origin,
      viewport: viewportFor(width),
      locale,
      timezoneId,
      reducedMotion: motion ? 'no-preference' : 'reduce',
    });
    contexts.push(context);
    await context.addInitScript(`globalThis.BAHANE_DEV_STACK = ${JSON.stringify(stack)}`);
    await context.addInitScript(applySwitches, { ...STAND_IN, changes, onlyOnce: true });

    const page = await context.newPage();
    page.on('request', noteIfOutside).on('websocket', noteIfOutside);
    page.on('pageerror', (error) =>
      faults.push((error.stack ?? error.message).split('\n', 4).join('\n')),
    );
    if (process.env.COVERAGE) beforeClosing.push(await recordCoverage(page));
    await page.goto(address.href);
    return page;
  };

  const close = async () => {
    await Promise.all(beforeClosing.map((step) => step()));
    await Promise.all(contexts.map((context) => context.close()));
  };

  return { open, faults, close };
}
