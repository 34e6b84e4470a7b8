import type { en } from '@bahane/app/src/ui/language/en';
import { negate } from 'es-toolkit';
import type { Step } from './steps';
import type { World } from './world';

export type Words = typeof en;

/** What the backend does for a phone that has saved nothing but its Profile. */
export const OUTAGES = ['loading', 'failed', 'unreachable'] as const;
export type Outage = (typeof OUTAGES)[number];

/** Each screen is pictured in all of these, or says why it is never in one. */
export const STATES = ['empty', 'invalid', 'unsaved', 'offline', ...OUTAGES] as const;

/**
 * A screen's states, sheets and menus: the steps to each, or why there is no such state. They go on
 * from `way`, unless they have a link of their own. The outages and `offline` need no steps.
 */
interface Entry {
  way: Step[];
  [state: string]: Step[] | string;
}

/** By screen. A name with more words, such as `Spots list`, is another view of the same screen. */
export type Plan = (words: Words, world: Partial<World>) => Record<string, Entry>;

export const NO_LIST = { empty: 'It lists nothing.' };
export const NO_FORM = { invalid: 'It has no form.', unsaved: 'It has no form.' };
export const withoutOutages = (why: string) => ({ loading: why, failed: why, unreachable: why });
export const NO_READS = withoutOutages('It waits for no data.');

export interface Stop {
  screen: string;
  state: string;
  visitor: string;
  outage?: Outage;
  steps: Step[];
}

const startsWith = (mark: string) => (step: Step) =>
  typeof step === 'string' && step.startsWith(mark);

export const withUsualStates = (entry: Entry): Entry => ({
  way: [],
  loading: [],
  failed: [],
  unreachable: [],
  offline: [],
  ...entry,
});

export function stopsOf(screen: string, entry: Entry): Stop[] {
  return Object.entries(withUsualStates(entry)).flatMap(([state, own]) => {
    if (typeof own === 'string') return [];
    const isWholeWay = state === 'way' || own.some(startsWith('/'));
    const steps = (isWholeWay ? own : [...entry.way, ...own]).filter(negate(startsWith('@')));
    const visitor = [...own, ...entry.way].find(startsWith('@')) ?? '@free';
    const outage = OUTAGES.find((one) => one === state);
    return { screen, state, visitor: String(visitor).slice(1), outage, steps };
  });
}
