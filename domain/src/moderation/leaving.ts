import { MINUTE } from '../kernel';

/** Longer than any call can run, so that nothing in flight writes the member back after the erasure. */
export const ERASURE_DELAY = 2 * MINUTE;
/** The promise made to members. The job normally needs minutes. */
export const ERASURE_DEADLINE_DAYS = 30;
