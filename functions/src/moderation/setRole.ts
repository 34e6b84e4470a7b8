import type { Profile } from '@bahane/domain';
import { commitIfUnchanged, profiles } from '../runtime';
import type { Services } from '../services';
import { audit } from './audit';

/** For the operator's script: no operation changes a role. Repeating it mends a run that broke off. */
export async function setRole(
  services: Pick<Services, 'db' | 'auth' | 'clock' | 'random'>,
  email: string,
  role: Profile['role'],
): Promise<'changed' | 'unchanged' | 'no-member'> {
  const { db, auth } = services;
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user?.emailVerified) return 'no-member';

  const ref = profiles(db).doc(user.uid);
  return commitIfUnchanged(db, async (change) => {
    const profile = await change.read(ref);
    if (!profile) return 'no-member';
    // The claim goes first: the app asks for it as soon as the Profile shows the role.
    await auth.setCustomUserClaims(user.uid, { ...user.customClaims, role });
    if (profile.role === role) return 'unchanged';

    change.update(ref, { role });
    const action = role === 'admin' ? 'grant' : 'revoke';
    audit(services, change, { action, about: 'member', subjectId: user.uid, moderatorId: null });
    return 'changed';
  });
}
