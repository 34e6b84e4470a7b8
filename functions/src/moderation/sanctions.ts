import { Refusal, withSanction, type Profile, type Sanction } from '@bahane/domain';
import { writeProfile } from '../account';
import { queueNotice } from '../notifications';
import type { Backend, Change } from '../runtime';
import { conductRecords } from './collections';
import { mailStanding, suspensionLetter } from './mailStanding';
import { sanctionNotice } from './notices';

/** Puts a sanction on its member's record. */
export async function imposeSanction(
  backend: Backend,
  change: Change,
  before: Profile,
  sanction: Sanction,
): Promise<void> {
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
