import { delay, differenceBy } from 'es-toolkit';
import { readSentPushes, type ReceivedPush } from './sentPushes';

const KEY = 'bahane.pushes';
const POLL_MS = 1000;

const listeners = new Set<(push: ReceivedPush) => void>();

/** All that this tab has received, newest first. */
export const receivedPushes = () =>
  JSON.parse(sessionStorage.getItem(KEY) ?? '[]') as ReceivedPush[];

export function watchArrivals(listener: (push: ReceivedPush) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Polls, because a second Firestore stream per tab would use up the browser's connections to the emulator. */
export async function keepReceiving(): Promise<never> {
  for (;;) {
    await delay(POLL_MS);
    // Offline, pushes wait, as they do for a phone.
    const sent = await readSentPushes().catch(() => []);
    const fresh = differenceBy(sent, receivedPushes(), ({ id }) => id);
    sessionStorage.setItem(KEY, JSON.stringify([...fresh, ...receivedPushes()]));
    for (const push of fresh.reverse()) listeners.forEach((listener) => listener(push));
  }
}
