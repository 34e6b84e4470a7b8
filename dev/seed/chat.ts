import { DAY, HOUR, MINUTE, type Match } from '@bahane/domain';
import {
  chatDigests,
  messageOf,
  messages,
  type StoredMessage,
} from '@bahane/functions/src/chat/collections';
import { recordMessage } from '@bahane/functions/src/chat/recordMessage';
import { activeMatchesOf } from '@bahane/functions/src/matching';
import { commitIfUnchanged } from '@bahane/functions/src/runtime';
import { chunk, orderBy, takeRight, takeRightWhile } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { CONVERSATIONS, type Script } from './conversations';
import { PERSONAS } from './personas';
import type { Stage } from './stage';

interface Line {
  senderId: string;
  text: string;
  sentAt: number;
}

/** Writes a chat's past, oldest first, with no push. All but the last `unread` lines have been read. */
export async function addMessages({ db, backend }: Stage, match: Match, lines: Line[], unread = 0) {
  const stored = lines.map((line): StoredMessage => ({
    ...line,
    kind: 'text',
    channelId: match.id,
    clientId: backend.random.id(),
    sentAt: Timestamp.fromMillis(line.sentAt),
  }));
  for (const some of chunk(stored, 500)) {
    const batch = db.batch();
    for (const message of some) batch.set(messages(db, match.id).doc(message.clientId), message);
    await batch.commit();
  }

  const readUpTo = lines.at(-1 - unread)?.sentAt ?? 0;
  await Promise.all(
    match.memberIds.map((id) =>
      chatDigests(db, id).doc(match.id).set({ readUpTo }, { merge: true }),
    ),
  );
  const written = stored.map(messageOf);
  for (const message of takeRight(written, Math.max(unread, 1))) {
    await commitIfUnchanged(db, (change) => recordMessage(change, match, message));
  }
  return written;
}

/** "Message 1" to "Message <count>", a minute apart and from each member in turn. */
export const numberedLines = ({ memberIds }: Match, count: number, now: number): Line[] =>
  Array.from({ length: count }, (_, index) => ({
    senderId: memberIds[index % 2] ?? '',
    text: `Message ${index + 1}`,
    sentAt: now - (count - index) * MINUTE,
  }));

/** A script as `ownId` lived it, with a few minutes between its lines. */
export const scriptedLines = (
  { memberIds }: Match,
  ownId: string,
  script: Script,
  endsAt: number,
): Line[] =>
  script.map(([speaker, text], index) => ({
    senderId: speaker === 'own' ? ownId : (memberIds.find((id) => id !== ownId) ?? ''),
    text,
    sentAt: endsAt - (script.length - index) * 3 * MINUTE,
  }));

/** Gives each persona a few conversations, one of them unread, and leaves them a new match. */
export async function seedChat(stage: Stage): Promise<void> {
  const seeded = new Set<string>();
  for (const { id } of Object.values(PERSONAS)) {
    const own = (await activeMatchesOf(stage.db, id)).filter((match) => !seeded.has(match.id));
    const [, ...talking] = orderBy(own, ['createdAt'], ['desc']);
    for (const match of own) seeded.add(match.id);

    for (const [index, script] of CONVERSATIONS.entries()) {
      const match = talking[index];
      if (!match) break;
      const endsAt = Math.min(
        stage.now() - index * HOUR,
        Math.max(stage.now() - index * DAY, match.createdAt + HOUR),
      );
      const unanswered = takeRightWhile(script, ([speaker]) => speaker !== 'own').length;
      await addMessages(
        stage,
        match,
        scriptedLines(match, id, script, endsAt),
        index === 0 ? unanswered : 0,
      );
    }
  }
}
