import { Refusal, type Profile } from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import {
  commitIfUnchanged,
  profiles,
  type Backend,
  type Change,
  type ProfileChange,
} from '../runtime';

/** Writes a Profile together with all that other contexts derive from it. */
export async function writeProfile(
  backend: Backend,
  change: Change,
  { before, after }: ProfileChange,
): Promise<void> {
  if (isEqual(before, after)) return;
  change.set(profiles(backend.db).doc(after.id), after);
  for (const { profileChanged } of backend.steps) {
    await profileChanged?.(backend, change, { before, after });
  }
}

/** The one way to change a stored Profile. `edit` can run more than once. */
export function changeProfile(
  backend: Backend,
  memberId: string,
  edit: (profile: Profile, change: Change) => Partial<Profile>,
): Promise<void> {
  return commitIfUnchanged(backend.db, async (change) => {
    const before = await change.read(profiles(backend.db).doc(memberId));
    if (!before || before.status === 'deleted') throw new Refusal('not-found');
    await writeProfile(backend, change, { before, after: { ...before, ...edit(before, change) } });
  });
}
