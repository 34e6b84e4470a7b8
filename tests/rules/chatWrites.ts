import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { OTHER, OWNER } from './row';

export const CHANNEL = 'match-1';

export const activeChat = {
  [`profiles/${OWNER}`]: { status: 'active' },
  [`profiles/${OTHER}`]: { status: 'active' },
  [`matches/${CHANNEL}`]: { status: 'active', listedFor: [OWNER, OTHER] },
};

/** The commit with which the app sends OWNER's message, changed as the options say. */
export function sendMessage(db, { ids = ['m1'], message = {}, throttle = {} } = {}) {
  const batch = writeBatch(db);
  for (const clientId of ids) {
    const usual = {
      kind: 'text',
      text: 'Selam',
      senderId: OWNER,
      channelId: CHANNEL,
      clientId,
      sentAt: serverTimestamp(),
    };
    batch.set(doc(db, `channels/${CHANNEL}/messages/${clientId}`), { ...usual, ...message });
  }
  if (throttle) {
    const usual = {
      count: 1,
      since: serverTimestamp(),
      channelId: CHANNEL,
      clientId: ids[0] ?? 'm1',
    };
    batch.set(doc(db, `messageThrottles/${OWNER}`), { ...usual, ...throttle });
  }
  return batch.commit();
}
