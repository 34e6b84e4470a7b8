import { createHash } from 'node:crypto';
import type {
  Language,
  NoticeChoices,
  NoticeKind,
  NoticeText,
  Position,
  Profile,
  PushAddress,
} from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { collection } from '../runtime';

/** Stored under its token's hash, so a phone belongs to one member at a time. */
export interface DeviceToken extends PushAddress {
  id: string;
  userId: string;
  /** Follows the Profile's, which spares each push a read. */
  language: Language;
  registeredAt: number;
}

/** A notice on its way. It is deleted once no phone is left to try. */
export interface QueuedNotice {
  id: string;
  kind: NoticeKind;
  path: string;
  text: Record<Language, NoticeText>;
  senderId: string | null;
  memberIds: string[];
  /** After a try, the phones that it did not reach. */
  deviceIds: string[] | null;
  /** When a job may take it over. */
  dueAt: number;
  staleAt: number;
}

/** An active member with a known cell who asked for Coffee now alerts. */
export interface AlertSubscriber extends Pick<
  Profile,
  'id' | 'methods' | 'tasteNotes' | 'mood' | 'moodSetAt' | 'lastActiveAt'
> {
  cell: Position;
  area: string;
}

export const deviceTokens = collection<DeviceToken>('deviceTokens');
export const noticeChoices = collection<NoticeChoices>('noticeChoices');
export const queuedNotices = collection<QueuedNotice>('queuedNotices');
export const alertSubscribers = collection<AlertSubscriber>('alertSubscribers');

export const deviceIdOf = (token: string) => createHash('sha256').update(token).digest('hex');

export const devicesOf = (db: Firestore, memberId: string) =>
  deviceTokens(db).where('userId', '==', memberId);
