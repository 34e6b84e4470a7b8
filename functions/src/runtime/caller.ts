import { Refusal, type Access, type Profile } from '@bahane/domain';
import type { Backend } from './backend';
import type { Change } from './change';
import { collection } from './collection';

export const profiles = collection<Profile>('profiles');

/** What the transport has verified about a call. */
export interface Credentials {
  uid: string | null;
  hasAdminClaim: boolean;
  ip: string;
}

/** What a handler is told of its caller, by the operation's access. */
export interface Callers {
  anyone: null;
  signedIn: { id: string };
  member: Profile;
  admin: Profile;
}

function requireActive(profile: Profile | undefined): Profile {
  if (!profile) throw new Refusal('no-profile');
  if (profile.status === 'deleted') throw new Refusal('signed-out');
  if (profile.status === 'suspended') throw new Refusal('suspended');
  return profile;
}

/** The caller as they are now, for a change that a suspension or a new name must not overtake. */
export async function holdCaller(change: Change, callerId: string): Promise<Profile> {
  return requireActive(await change.hold(profiles(change.db).doc(callerId)));
}

export async function admit(
  { db }: Backend,
  access: Access,
  { uid, hasAdminClaim }: Credentials,
): Promise<Callers[Access]> {
  if (access === 'anyone') return null;
  if (!uid) throw new Refusal('signed-out');
  if (access === 'signedIn') return { id: uid };

  // A token lives an hour, so the Profile is what makes a suspension or a lost role immediate.
  const profile = requireActive((await profiles(db).doc(uid).get()).data());
  if (access === 'admin' && !(hasAdminClaim && profile.role === 'admin')) {
    throw new Refusal('forbidden');
  }
  return profile;
}
