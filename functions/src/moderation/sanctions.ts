import { Refusal, withSanction, type Sanction } from '@bahane/domain';
import { writeProfile } from '../account';
import { queueNotice } from '../notifications';
import { profiles, type Backend, type Change } from '../runtime';
import { conductRecords } from './collections';
import { mailStanding, suspensionLetter } from './mailStanding';
import { sanctionNotice } from './notices';

/** Puts a sanction on its member's record. Content without an author can only be removed. */
export async function imposeSanction(
  backend: Backend,
  change: Change,
  memberId: string | null,
  sanction: Sanction,
): Promise<void> {
  const before = memberId ? await change.read(profiles(backend.db).doc(memberId)) : undefined;
  if (!before || before.status === 'deleted') {
    if (sanction.action === 'remove') return;
    throw new Refusal('no-author');
  }

  const record = conductRecords(backend.db).doc(before.id);
  change.set(record, withSanction(await change.read(record), before.id, sanction));
  if (sanction.action !== 'suspend') {
    queueNotice(backend, change, [before.id], sanctionNotice);
    return;
  }

  // Otherwise one moderator could lock all the others out.
  if (before.role === 'admin') throw new Refusal('is-moderator');
  await writeProfile(backend, change, { before, after: { ...before, status: 'suspended' } });
  change.afterCommit(() => mailStanding(backend, before, suspensionLetter(sanction.reason)));
}
