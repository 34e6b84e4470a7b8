import { SECOND } from '@bahane/domain';

// Two in a row must end before the app stops waiting.
const REQUEST_TIMEOUT = 6 * SECOND;

/**
 * A request to an outside service. Resolves to null for a status that means "no such thing", and
 * rejects for any other trouble, naming only the host: addresses here hold tokens.
 */
export async function outsideRequest(
  url: string,
  init: RequestInit,
  unknownStatuses: number[] = [],
): Promise<Response | null> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT),
  });
  if (response.ok) return response;
  await response.body?.cancel();
  if (unknownStatuses.includes(response.status)) return null;
  throw new Error(`${new URL(url).host} answered ${response.status}`);
}
