import { MINUTE, SECOND, type Operation } from './kernel';

export const REGION = 'europe-west3';
export const APP_ID = 'app.bahane';
export const LINK_PREFIX = 'bahane://';

/** After this long the app stops waiting and offers a retry. */
export const CALL_TIMEOUT = 15 * SECOND;

/** Coming back to the app or to a tab does not fetch a reply again that is younger than this. */
export const REPLY_FRESH_FOR = MINUTE;

/**
 * Operations for signed-in callers share the callable `api`, so that one warm instance serves
 * them all. Those open to anyone have a callable each, and cannot crowd the members out.
 */
export function callableFor(operation: Pick<Operation, 'name' | 'access'>): string {
  return operation.access === 'anyone' ? operation.name : 'api';
}

export const deployedFunctionsUrl = (projectId: string) =>
  `https://${REGION}-${projectId}.cloudfunctions.net`;

/** The HTTPS function that Apple and Google sign-in pass through, and where it returns to. */
export const SIGN_IN_RELAY = 'signInRelay';
export const SIGN_IN_RETURN_URL = `${LINK_PREFIX}sign-in`;
