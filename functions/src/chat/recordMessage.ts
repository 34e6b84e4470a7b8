import { digestWith, unreadIn, type ChatDigest, type Match, type Message } from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import type { Change } from '../runtime';
import { chatDigests } from './collections';

/** Brings each member's digest up to date. Returns the members to whom the message is news. */
export async function recordMessage(
  change: Change,
  match: Match,
  message: Message,
): Promise<string[]> {
  const isUnreadIn = (digest: ChatDigest) => unreadIn(digest).some(({ id }) => id === message.id);
  const recordings = match.listedFor.map(async (memberId) => {
    const ref = chatDigests(change.db, memberId).doc(match.id);
    const before = (await change.read(ref)) ?? {};
    const after = digestWith(before, message, memberId);
    if (!isEqual(before, after)) change.set(ref, after);
    return isUnreadIn(after) && !isUnreadIn(before) ? [memberId] : [];
  });
  return (await Promise.all(recordings)).flat();
}
