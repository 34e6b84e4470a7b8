import { DAY } from '../kernel';

export const NOTICE_KINDS = [
  'invite',
  'match',
  'message',
  'newcomer',
  'coffeeNow',
  'eventInvite',
  'reminder',
  'eventChange',
  'seatOpen',
  'review',
  'moderation',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** How long a notice is worth delivering, unless its sender says otherwise. */
export const NOTICE_LIFETIME = DAY;

export const COFFEE_NOW_ALERT_RADIUS_KM = 5;

/** The toggles that a member has touched. */
export type NoticeChoices = Partial<Record<NoticeKind, boolean>>;

export function wantsNotice(choices: NoticeChoices | null | undefined, kind: NoticeKind): boolean {
  // Coffee now alerts are set off by strangers, so they alone wait to be asked for.
  return choices?.[kind] ?? kind !== 'coffeeNow';
}

export interface NoticeText {
  title: string;
  body: string;
}

/** What a phone receives. */
export interface PushContent extends NoticeText {
  kind: NoticeKind;
  /** The deep link that a tap opens, such as `/events/42`. */
  path: string;
}
