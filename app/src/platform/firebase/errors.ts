import { CALL_TIMEOUT, Refusal } from '@bahane/domain';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { Failure } from '../../core/runtime';

/** Firebase's errors in the core's terms. Any other error is left as it is. */
export function translated(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  if (error instanceof FunctionsError && error.details) {
    const { code, details } = error.details as Pick<Refusal, 'code' | 'details'>;
    return new Refusal(code, details);
  }
  if (error.code === 'permission-denied') return new Refusal('forbidden');
  return new Failure(error.code.endsWith('deadline-exceeded') ? 'slow' : 'unavailable');
}

/** Waits for a request no longer than a member should, and translates its error. */
export async function promptly<Result>(request: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Failure('slow')), CALL_TIMEOUT);
  });
  try {
    return await Promise.race([request, deadline]);
  } catch (error) {
    throw translated(error);
  } finally {
    clearTimeout(timer);
  }
}
