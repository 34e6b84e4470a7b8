import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { istanbulDay } from '../kernel';
import { FREE_INVITES_PER_DAY, FREE_PROFILES_PER_DAY } from '../membership';

/** `usage/{uid}`: a Free member's latest day. Its owner reads it, and only the server writes it. */
export interface Usage {
  userId: string;
  date: string;
  invitesSent: number;
  profilesSeen: number;
  /** Who has been charged for, and so can be seen again for nothing. */
  seenIds: string[];
  /** Those of them who came from the deck. */
  dealtIds: string[];
}

/** What is stored counts only until midnight in İstanbul. */
export function usageToday(stored: Usage | null | undefined, userId: string, now: number): Usage {
  const date = istanbulDay(now);
  // A call that began before midnight must not bring yesterday back.
  if (stored && stored.date >= date) return stored;
  return { userId, date, invitesSent: 0, profilesSeen: 0, seenIds: [], dealtIds: [] };
}

export const freeInvitesLeft = (usage: Usage) => FREE_INVITES_PER_DAY - usage.invitesSent;
export const freeProfilesLeft = (usage: Usage) => FREE_PROFILES_PER_DAY - usage.profilesSeen;

export function afterSeeing(usage: Usage, memberIds: string[]): Usage {
  const unpaid = difference(memberIds, usage.seenIds);
  return {
    ...usage,
    profilesSeen: usage.profilesSeen + unpaid.length,
    seenIds: [...usage.seenIds, ...unpaid],
  };
}

export function afterDealing(usage: Usage, memberIds: string[]): Usage {
  return { ...afterSeeing(usage, memberIds), dealtIds: union(usage.dealtIds, memberIds) };
}
