import { rosterListingOf, type Profile } from '@bahane/domain';
import { foldRosterLogs } from '@bahane/functions/src/matching/roster/foldLogs';
import { logRosterEdits } from '@bahane/functions/src/matching/roster/logEdits';
import { commitIfUnchanged, profiles } from '@bahane/functions/src/runtime';
import { chunk, groupBy } from 'es-toolkit';
import { inventProfile, type MemberSpec } from '../account';
import type { Stage } from '../stage';

const MEMBERS_PER_COMMIT = 400;
const MEMBERS_PER_FOLD = 2000;

/** Many new members, fast: each has a Profile and a place in the deck, but no account or tier. */
export async function addCrowd(stage: Stage, specs: MemberSpec[]): Promise<Profile[]> {
  const { backend } = stage;
  const crowd = specs.map((spec) =>
    inventProfile(stage.now(), { id: backend.random.id(), ...spec }),
  );
  for (const wave of chunk(crowd, MEMBERS_PER_FOLD)) {
    for (const members of chunk(wave, MEMBERS_PER_COMMIT)) await writeMembers(stage, members);
    await foldRosterLogs(backend);
  }
  return crowd;
}

function writeMembers({ backend, db }: Stage, members: Profile[]) {
  return commitIfUnchanged(db, (change) => {
    for (const member of members) change.set(profiles(db).doc(member.id), member);
    for (const [cityId, locals] of Object.entries(groupBy(members, (member) => member.cityId))) {
      logRosterEdits(
        backend,
        change,
        cityId,
        locals.flatMap((member) => rosterListingOf(member) ?? []),
      );
    }
    return Promise.resolve();
  });
}
