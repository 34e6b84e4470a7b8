import { Refusal, type RefusalCode, type RefusalDetails } from '@bahane/domain';
import type { CrashReporter } from './ports';

export type FailureCode = 'offline' | 'slow' | 'unavailable';

/** The request did not get through. Unlike a Refusal, it is worth trying again. */
export class Failure extends Error {
  constructor(readonly code: FailureCode) {
    super(code);
    this.name = 'Failure';
  }
}

/** Why a request came to nothing, as plain data that the store can hold. */
export type Problem =
  | { kind: 'refusal'; code: RefusalCode; details: RefusalDetails }
  | { kind: 'failure'; code: FailureCode };

const isProblem = (value: unknown): value is Problem =>
  typeof value === 'object' && value !== null && 'kind' in value && 'code' in value;

/** Reads whatever a port, an endpoint or `unwrap()` threw. */
export function problemOf(error: unknown): Problem {
  if (isProblem(error)) return error;
  if (error instanceof Refusal)
    return { kind: 'refusal', code: error.code, details: error.details };
  return { kind: 'failure', code: error instanceof Failure ? error.code : 'unavailable' };
}

/** As `problemOf`, and reports an error that is our own fault. */
export function triage(error: unknown, crashes: CrashReporter): Problem {
  const isExpected = isProblem(error) || error instanceof Refusal || error instanceof Failure;
  if (!isExpected) crashes.report(error);
  return problemOf(error);
}
