import type { Backend, Steps } from './backend';
import type { Cadence, Job } from './jobs';
import type { ServedOperation } from './operation';

/** Reacts to a document that a client wrote. It runs at least once, in any order. */
interface Trigger {
  document: string;
  run: (backend: Backend, written: unknown) => Promise<void>;
}

/** All that one context adds to the server. */
export interface ServerContext {
  operations: ServedOperation[];
  jobs?: Partial<Record<Cadence, Job[]>>;
  /** By the name of the function that serves each. */
  onWritten?: Record<string, Trigger>;
  steps?: Steps;
}
