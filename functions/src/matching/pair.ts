import { nextLapseOf, pairAt, tiedUntil, type MemberPair } from '@bahane/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Backend, Change } from '../runtime';
import { invites, pairs, ties } from './collections';

export interface LockedPair extends MemberPair {
  /** Lands only if nothing else has happened between the two since the pair was read. */
  save(fields?: Partial<MemberPair>): void;
}

/** The pair as it stands now. Whatever has run out is tidied away when it is saved. */
export async function lockPair(
  { db, clock }: Backend,
  change: Change,
  a: string,
  b: string,
): Promise<LockedPair> {
  const memberIds: MemberPair['memberIds'] = a < b ? [a, b] : [b, a];
  const ref = pairs(db).doc(memberIds.join('_'));
  const stored = (await change.read(ref)) ?? {
    memberIds,
    invite: null,
    matchId: null,
    cooldowns: [],
    revision: 0,
  };
  const current = pairAt(stored, clock.now());
  const expired =
    stored.invite && !current.invite && (await change.read(invites(db).doc(stored.invite.id)));

  function retie(next: MemberPair, memberId: string, otherId: string) {
    const until = tiedUntil(next, memberId);
    if (until === tiedUntil(stored, memberId)) return;
    change.merge(ties(db).doc(memberId), { until: { [otherId]: until ?? FieldValue.delete() } });
  }

  return {
    ...current,
    save(fields) {
      const next = { ...current, ...fields };
      // A write that changes nothing would not count as one, and so would lock nothing.
      change.set(ref, { ...next, lapsesAt: nextLapseOf(next), revision: stored.revision + 1 });
      retie(next, a, b);
      retie(next, b, a);
      if (expired) change.update(invites(db).doc(expired.id), { status: 'closed' });
    },
  };
}

/** Whom the member has matched, has invited, or may not invite yet. One read, however many. */
export async function tiedIdsOf({ db, clock }: Backend, memberId: string): Promise<string[]> {
  const tied = (await ties(db).doc(memberId).get()).data()?.until ?? {};
  return Object.entries(tied).flatMap(([otherId, until]) => (clock.now() < until ? otherId : []));
}
