import { createHmac } from 'node:crypto';
import type { Services } from '../services';

/** A keyed hash: it can be stored and compared, but not guessed back without the secret. */
export function fingerprint({ hashSecret }: Services, ...parts: string[]): string {
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('hex');
}

/** The keyed hash of a member's e-mail address. Null once their account is gone. */
export async function addressKeyOf(services: Services, uid: string): Promise<string | null> {
  const [user] = (await services.auth.getUsers([{ uid }])).users;
  return user?.email ? fingerprint(services, user.email) : null;
}
