import type { PhotoSize } from '@bahane/domain';
import { collection, type Purgeable } from '../runtime';

/** One per e-mail address, under the address's keyed hash. */
export interface SignInCode extends Purgeable {
  /** Null once the code has been used. */
  codeHash: string | null;
  expiresAt: number;
  triesLeft: number;
  /** When the codes of the last hour were sent, oldest first. */
  sentAt: number[];
}

/** Each size as WebP. */
export type EncodedPhoto = Record<PhotoSize, Buffer>;

export const signInCodes = collection<SignInCode>('signInCodes');
export const photos = collection<EncodedPhoto & { ownerId: string }>('photos');

/** By member. Apple wants the token revoked when the account is deleted. */
export const appleGrants = collection<{ refreshToken: string }>('appleGrants');
export const appleRevocations = collection<{ refreshToken: string }>('appleRevocations');
