import { inviteExpiresAt, inviteStatusAt, type Invite } from '@bahane/domain';
import { omit } from 'es-toolkit';
import {
  changeEach,
  exportDoc,
  exportRows,
  exportValue,
  type Purgeable,
  type ReportTarget,
  type Steps,
} from '../runtime';
import { announceNewcomer } from './announceNewcomer';
import { invites, matches, newcomerWatches, usage } from './collections';
import { erase, leaveMatches, withdrawInvites } from './departure';
import { lockPair } from './pair';
import { part } from './part';
import { refreshSummaries } from './refreshSummaries';
import { relist } from './roster/logEdits';
import { readSkips } from './skipList';

const invite: ReportTarget = {
  async capture({ db }, inviteId, reporter) {
    const reported = (await invites(db).doc(inviteId).get()).data();
    if (reported?.toId !== reporter.id) return null;
    return { authorId: reported.fromId, text: reported.message ?? reported.from.displayName };
  },
  remove: ({ db }, inviteId) =>
    changeEach(
      invites(db).where('id', '==', inviteId),
      async (change, { fromId, matchId }, ref) => {
        change.update(ref, { message: null });
        const match = matchId ? await change.read(matches(db).doc(matchId)) : undefined;
        if (!match) return;
        const notes = match.notes.filter(({ authorId }) => authorId !== fromId);
        change.update(matches(db).doc(match.id), { notes });
      },
    ),
};

export const steps: Steps = {
  profileChanged(backend, change, edit) {
    relist(backend, change, edit);
    announceNewcomer(backend, change, edit);
    refreshSummaries(change, edit);
    const { id, status } = edit.after;
    if (status !== 'active') change.afterCommit(() => withdrawInvites(backend, id));
    if (status === 'deleted') change.afterCommit(() => leaveMatches(backend, id));
  },

  async blocked(backend, change, { blockerId, blockedId }) {
    const pair = await lockPair(backend, change, blockerId, blockedId);
    // Blocking and unblocking must not be a way to send the same invite again.
    const unanswered =
      pair.invite?.fromId === blockerId
        ? [{ memberId: blockerId, until: inviteExpiresAt(pair.invite) }]
        : [];
    await part(backend, change, pair, [...pair.cooldowns, ...unanswered]);
  },

  erase,

  exportData(backend, memberId) {
    const { db, clock } = backend;
    const asSeen = (each: Invite & Purgeable) => ({
      ...omit(each, ['purgeAt']),
      status: inviteStatusAt(each, clock.now()),
    });
    return {
      invitesSent: exportRows(invites(db).where('fromId', '==', memberId), asSeen),
      invitesReceived: exportRows(invites(db).where('toId', '==', memberId), asSeen),
      matches: exportRows(matches(db).where('listedFor', 'array-contains', memberId)),
      skippedUntil: exportValue(async () => Object.fromEntries(await readSkips(backend, memberId))),
      usage: exportDoc(usage(db).doc(memberId)),
      newcomerNotice: exportDoc(newcomerWatches(db).doc(memberId)),
    };
  },

  reportTargets: { invite },
};
