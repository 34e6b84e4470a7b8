import { activeChat, CHANNEL, sendMessage } from '../chatWrites';
import { OWNER, serverOnly, type Row } from '../row';

const BOTH = ['owner', 'other'] as const;
const create: Row['create'] = ({ firestore }) => sendMessage(firestore);

const message = {
  collection: 'channels/{id}/messages',
  path: `channels/${CHANNEL}/messages/m1`,
  data: { kind: 'text', text: 'Selam', senderId: OWNER },
  create,
};
const digest = {
  collection: 'inboxes/{id}/chats',
  path: `inboxes/${OWNER}/chats/${CHANNEL}`,
  data: { readUpTo: 1 },
};
const endedFor = (listedFor: string[]) => ({
  ...activeChat,
  [`matches/${CHANNEL}`]: { status: 'ended', listedFor },
});

export const rows: Row[] = [
  serverOnly('chatPhotos'),
  {
    ...message,
    when: 'while matched with the other',
    given: activeChat,
    allow: { get: BOTH, list: BOTH, create: ['owner'] },
  },
  { ...message, when: 'after an unmatch or a block', given: endedFor([]), allow: {} },
  {
    ...message,
    when: 'after the other’s deletion',
    given: endedFor([OWNER]),
    allow: { get: ['owner'], list: ['owner'] },
  },
  {
    collection: 'messageThrottles',
    data: { count: 1 },
    given: activeChat,
    create,
    allow: { get: ['owner'], create: ['owner'] },
  },
  {
    ...digest,
    when: 'while matched with the other',
    given: activeChat,
    allow: { get: BOTH, list: ['owner'], create: ['owner'], update: ['owner'] },
  },
  {
    ...digest,
    when: 'after a read with "Seen" off',
    data: { readUpTo: 1, isPrivate: true },
    given: activeChat,
    allow: { get: ['owner'], list: ['owner'], create: ['owner'], update: ['owner'] },
  },
  {
    ...digest,
    when: 'after an unmatch or a block',
    given: endedFor([]),
    allow: { get: ['owner'], list: ['owner'] },
  },
];
