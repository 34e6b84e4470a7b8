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

export const NOTICE_GROUPS = ['people', 'meetups', 'contributions'] as const;
export type NoticeGroup = (typeof NOTICE_GROUPS)[number];

/** A group is a section of the settings, and a channel on Android. */
export const NOTICE_GROUP_OF: Record<NoticeKind, NoticeGroup> = {
  invite: 'people',
  match: 'people',
  message: 'people',
  newcomer: 'people',
  coffeeNow: 'meetups',
  eventInvite: 'meetups',
  reminder: 'meetups',
  eventChange: 'meetups',
  seatOpen: 'meetups',
  review: 'contributions',
  moderation: 'contributions',
};

/** How long a notice is worth delivering, at most. */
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
