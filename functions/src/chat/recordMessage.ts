import { digestWith, unreadIn, type ChatDigest, type Match, type Message } from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import { matches } from '../matching';
import type { Change } from '../runtime';
import { chatDigests } from './collections';

/** An unmatch or a block deletes the digests, and a message on its way must not bring one back. */
async function stillHasChat(change: Change, { id }: Match, memberId: string) {
  return (await change.hold(matches(change.db).doc(id)))?.listedFor.includes(memberId);
}

/** Brings each member's digest up to date. Returns the members to whom the message is news. */
export async function recordMessage(
  change: Change,
  match: Match,
  message: Message,
): Promise<string[]> {
  const isUnreadIn = (digest: ChatDigest) => unreadIn(digest).some(({ id }) => id === message.id);
  const recordings = match.listedFor.map(async (memberId) => {
    const ref = chatDigests(change.db, memberId).doc(match.id);
    const stored = await change.read(ref);
    if (!stored && !(await stillHasChat(change, match, memberId))) return [];
    const before = stored ?? {};
    const after = digestWith(before, message, memberId);
    if (!isEqual(before, after)) change.set(ref, after);
    return isUnreadIn(after) && !isUnreadIn(before) ? [memberId] : [];
  });
  return (await Promise.all(recordings)).flat();
}
