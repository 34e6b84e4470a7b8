import type { Steps } from './backend';
import type { Cadence, Job } from './jobs';
import type { ServedOperation } from './operation';

/** All that one context adds to the server. */
export interface ServerContext {
  operations: ServedOperation[];
  jobs?: Partial<Record<Cadence, Job[]>>;
  steps?: Steps;
}
