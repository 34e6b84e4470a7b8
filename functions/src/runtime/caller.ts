import { Refusal, type Access, type Profile } from '@bahane/domain';
import type { Backend } from './backend';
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

export async function admit(
  { db }: Backend,
  access: Access,
  { uid, hasAdminClaim }: Credentials,
): Promise<Callers[Access]> {
  if (access === 'anyone') return null;
  if (!uid) throw new Refusal('signed-out');
  if (access === 'signedIn') return { id: uid };

  // A token lives an hour, so the Profile is what makes a suspension or a lost role immediate.
  const profile = (await profiles(db).doc(uid).get()).data();
  if (!profile) throw new Refusal('no-profile');
  if (profile.status === 'deleted') throw new Refusal('signed-out');
  if (profile.status === 'suspended') throw new Refusal('suspended');
  if (access === 'admin' && !(hasAdminClaim && profile.role === 'admin')) {
    throw new Refusal('forbidden');
  }
  return profile;
}
