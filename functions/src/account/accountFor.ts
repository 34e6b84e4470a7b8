import type { Backend } from '../runtime';

/** The one account of an address that has just been proven, whichever way. */
export async function accountFor({ auth }: Backend, email: string): Promise<string> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user?.emailVerified) return user.uid;
  // Whoever put this address on an account without proving it must not share its owner's.
  if (user) await auth.updateUser(user.uid, { email: `${user.uid}@unverified.invalid` });
  return (await auth.createUser({ email, emailVerified: true })).uid;
}
