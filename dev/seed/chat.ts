import { HOUR, MINUTE, type Match } from '@bahane/domain';
import {
  chatDigests,
  messageOf,
  messages,
  type StoredMessage,
} from '@bahane/functions/src/chat/collections';
import { recordMessage } from '@bahane/functions/src/chat/recordMessage';
import { activeMatchesOf } from '@bahane/functions/src/matching';
import { commitIfUnchanged } from '@bahane/functions/src/runtime';
import { chunk, takeRight, takeRightWhile } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { CONVERSATIONS } from './conversations';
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

/** Each persona's newest match stays without messages. */
export async function seedChat(stage: Stage): Promise<void> {
  const filled = new Set<string>();
  for (const persona of Object.values(PERSONAS)) {
    const own = (await activeMatchesOf(stage.db, persona.id)).sort(
      (a, b) => a.createdAt - b.createdAt,
    );
    for (const [index, match] of own.entries()) {
      const script = CONVERSATIONS[index];
      if (script && index < own.length - 1 && !filled.has(match.id)) {
        const partnerId = match.memberIds.find((id) => id !== persona.id) ?? '';
        const endsAt = Math.max(
          stage.now() - index * 9 * HOUR,
          Math.min(stage.now(), match.createdAt + HOUR),
        );
        const lines = script.map(([speaker, text], line) => ({
          senderId: speaker === 'own' ? persona.id : partnerId,
          text,
          sentAt: endsAt - (script.length - line) * 3 * MINUTE,
        }));
        const unanswered = takeRightWhile(script, ([speaker]) => speaker !== 'own').length;
        await addMessages(stage, match, lines, index === 0 ? unanswered : 0);
      }
      filled.add(match.id);
    }
  }
}
