import {
  excerptOf,
  NOTICE_LIFETIME,
  type Language,
  type NoticeKind,
  type NoticeText,
} from '@bahane/domain';
import { chunk, mapValues, uniq } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { commitIfUnchanged, type Backend, type Change } from '../runtime';
import { takeOn } from './deliver';

const MEMBERS_PER_NOTICE = 250;

export interface Notice {
  kind: NoticeKind;
  /** The deep link that a tap opens, such as `/events/42`. */
  path: string;
  text: (language: Language) => NoticeText;
  /** The member who caused it or is named in it. A block with them stops it. */
  senderId?: string;
  /** When it stops being worth delivering. */
  staleAt?: number;
}

/** Makes a notice part of a change: it goes out if that change lands, and only then. */
export function queueNotice(
  backend: Backend,
  change: Change,
  memberIds: string[],
  notice: Notice,
): void {
  const { kind, path, senderId = null } = notice;
  const staleAt = Math.min(notice.staleAt ?? Infinity, backend.clock.now() + NOTICE_LIFETIME);
  const wordedIn = (language: Language) => mapValues(notice.text(language), excerptOf);
  const text = { tr: wordedIn('tr'), en: wordedIn('en') };
  for (const group of chunk(uniq(memberIds), MEMBERS_PER_NOTICE)) {
    const id = backend.random.id();
    takeOn(backend, change, {
      id,
      kind,
      path,
      text,
      senderId,
      staleAt,
      memberIds: group,
      deviceIds: null,
    });
  }
}

/** Sends a notice by itself. It never fails the work that it reports on. */
export async function notify(backend: Backend, memberIds: string[], notice: Notice): Promise<void> {
  await commitIfUnchanged(backend.db, (change) => {
    queueNotice(backend, change, memberIds, notice);
    return Promise.resolve();
  }).catch(logError);
}
