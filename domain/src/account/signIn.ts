import { z } from 'zod/v3';
import { DAY, MINUTE, perHour, problem } from '../kernel';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_TRIES = 5;
export const CODE_RESEND_DELAY = MINUTE;
export const CODES_PER_ADDRESS = perHour(5);
// A mobile carrier puts many members behind one IP address.
export const CODES_PER_CALLER = perHour(60);
export const GUESSES_PER_CALLER = perHour(300);

/** Deleting a suspended account does not free its address before this has passed. */
export const BARRED_ADDRESS_LIFETIME = 730 * DAY;

const EMAIL_MAX_LENGTH = 254;
const address = z.string().max(EMAIL_MAX_LENGTH).pipe(z.string().email());

/** Lower-cased the ASCII way. A Turkish keyboard's İ and ı stand for the i that was meant. */
export const emailSchema = z
  .string()
  .transform((typed) => typed.trim().replace(/[İı]/g, 'i').toLowerCase())
  .refine((email) => address.safeParse(email).success, problem('email'));

export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

export const SIGN_IN_PROVIDERS = ['apple', 'google'] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

export const firebaseProviderId = (provider: SignInProvider) => `${provider}.com`;
