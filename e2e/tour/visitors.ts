import { CALL_TIMEOUT, type Language } from '@bahane/domain';
import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { devStack } from '../../dev/addresses';
import { setSwitches } from '../support';
import type { Outage, Stop } from './stops';

/** Runs in the page, before the app starts. */
function forgetAllButTheProfile() {
  const live = 'bahane.cache.live';
  const saved = JSON.parse(sessionStorage.getItem(live) ?? 'null');
  for (const key of Object.keys(sessionStorage))
    if (/^bahane\.cache\.(?!lastMember)/.test(key)) sessionStorage.removeItem(key);
  if (!saved?.state['ownProfile()']?.data) return;
  const kept = Object.entries(saved.state).filter(([key]) => /^own(Profile|Entitlement)/.test(key));
  sessionStorage.setItem(live, JSON.stringify({ ...saved, state: Object.fromEntries(kept) }));
}

/** Runs in the page, and changes how long the app waits for the backend. */
function changePatience([usual, changed]: number[]) {
  const wait = setTimeout;
  Object.assign(window, {
    setTimeout: (run, ms, ...rest) => wait(run, ms === usual ? changed : ms, ...rest),
  });
}

async function startOutage(page: Page, outage: Outage) {
  await page.waitForFunction(() =>
    sessionStorage.getItem('bahane.cache.live')?.includes('ownEntitlement'),
  );
  await page.context().route(({ port }) => Number(port) !== devStack().console, noop);
  await page.addInitScript(changePatience, [CALL_TIMEOUT, outage === 'loading' ? 2 ** 30 : 0]);
  await setSwitches(page, { offline: outage === 'unreachable' });
  await page.reload();
}

/** Opens a visitor's phone, where their Profile says they are. Their name is their account's id. */
export async function setOut({ stage, phone }, { visitor, outage }: Stop, language: Language) {
  const profile = await stage.db.doc(`profiles/${visitor}`).get();
  if (profile.exists) await profile.ref.update({ language });
  const cell = profile.get('cityId') !== '34' && profile.get('cell');
  const page: Page = await phone(visitor === 'guest' ? null : { id: visitor }, {
    locale: language,
    ...(cell && { position: cell }),
  });
  await page.addInitScript(forgetAllButTheProfile);
  await page.getByRole('heading').first().waitFor();
  if (outage) await startOutage(page, outage);
  return page;
}
