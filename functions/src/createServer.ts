import { Refusal } from '@bahane/domain';
import { accountContext } from './account';
import { adsContext } from './ads';
import { businessContext } from './business';
import { catalogueContext } from './catalogue';
import { chatContext } from './chat';
import { eventsContext } from './events';
import { matchingContext } from './matching';
import { membershipContext } from './membership';
import { moderationContext } from './moderation';
import { notificationsContext } from './notifications';
import { safetyContext } from './safety';
import { spotsContext } from './spots';
import { runAll, type Backend, type Cadence, type Credentials } from './runtime';
import type { Services } from './services';

const CONTEXTS = [
  accountContext,
  membershipContext,
  safetyContext,
  notificationsContext,
  matchingContext,
  catalogueContext,
  spotsContext,
  chatContext,
  eventsContext,
  businessContext,
  adsContext,
  moderationContext,
];

export const OPERATIONS = CONTEXTS.flatMap(({ operations }) => operations);
export const TRIGGERS = CONTEXTS.flatMap(({ onWritten }) => Object.entries(onWritten ?? {}));
export const jobsOf = (cadence: Cadence) => CONTEXTS.flatMap(({ jobs }) => jobs?.[cadence] ?? []);

export type Server = ReturnType<typeof createServer>;

/** Joins the contexts. It knows no transport, so tests and scripts can call it in-process. */
export function createServer(services: Services) {
  const backend: Backend = { ...services, steps: CONTEXTS.flatMap(({ steps }) => steps ?? []) };
  return {
    backend,
    async call(name: string, credentials: Credentials, input: unknown): Promise<unknown> {
      const served = OPERATIONS.find(({ contract }) => contract.name === name);
      if (!served) throw new Refusal('not-found');
      return served.run(backend, credentials, input);
    },
    runJobs: (cadence: Cadence) => runAll(backend, jobsOf(cadence)),
  };
}
