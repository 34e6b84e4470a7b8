import { z } from 'zod/v3';
import {
  choiceOf,
  defineOperations,
  LANGUAGES,
  perHour,
  problem,
  publicText,
  returns,
} from '../kernel';
import { cityIdSchema, districtsOf, positionSchema } from '../places';
import { photoUploadSchema } from './photo';
import type { Profile } from './profile';
import { CODES_PER_CALLER, codeSchema, emailSchema, GUESSES_PER_CALLER } from './signIn';
import { BREW_METHODS, MOODS, TASTE_NOTES } from './taste';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };

const homeSchema = z.object({ cityId: cityIdSchema, district: z.string().nullable() });
export type Home = z.infer<typeof homeSchema>;

const liesInItsCity = ({ cityId, district }: Home) =>
  district === null || districtsOf(cityId).some(({ name }) => name === district);

/** What onboarding asks for and the member can edit afterwards. */
export const profileFields = z.object({
  displayName: publicText(DISPLAY_NAME_LENGTH),
  /** A new picture as base64. Null removes the photo; leaving it out keeps it. */
  photo: photoUploadSchema.nullish(),
  isBarista: z.boolean(),
  methods: choiceOf(BREW_METHODS, 1),
  tasteNotes: choiceOf(TASTE_NOTES),
  home: homeSchema.pipe(homeSchema.refine(liesInItsCity)),
});

export const consentFields = z.object({
  acceptsTerms: z.boolean().refine(Boolean, problem('terms')),
  hasReadPrivacyNotice: z.boolean().refine(Boolean, problem('privacy-notice')),
});

const language = z.enum(LANGUAGES);

export const accountOperations = defineOperations({
  requestCode: {
    access: 'anyone',
    input: z.object({ email: emailSchema, language }),
    output: returns(),
    refusals: ['code-just-sent', 'too-many-codes', 'mail-not-sent'],
    rate: CODES_PER_CALLER,
  },
  verifyCode: {
    access: 'anyone',
    input: z.object({ email: emailSchema, code: codeSchema }),
    output: returns<{ token: string }>(),
    refusals: ['wrong-code', 'code-expired', 'out-of-tries'],
    rate: GUESSES_PER_CALLER,
  },
  /** Trades what the sign-in relay sent back for a token of Apple's or Google's. */
  redeemGrant: {
    access: 'anyone',
    input: z.object({ grant: z.string().max(4096), verifier: z.string().max(128) }),
    output: returns<{ idToken: string }>(),
    refusals: ['provider-refused', 'email-unproven'],
    rate: GUESSES_PER_CALLER,
  },
  createProfile: {
    access: 'signedIn',
    input: profileFields.merge(consentFields).extend({
      birthYear: z.number().int(),
      hadBirthday: z.boolean(),
      position: positionSchema.nullable(),
      language,
    }),
    output: returns<Profile>(),
    refusals: ['under-age', 'unlikely-year', 'not-a-photo'],
    rate: perHour(20),
  },
  editProfile: {
    access: 'member',
    input: profileFields
      .extend({ language, paused: z.boolean(), hidden: z.boolean(), hidesSeen: z.boolean() })
      .partial(),
    output: returns(),
    refusals: ['not-a-photo'],
    rate: perHour(60),
  },
  setMood: {
    access: 'member',
    input: z.object({ mood: z.enum(MOODS).nullable() }),
    output: returns(),
    rate: perHour(60),
  },
  /** The app came to the front. A null position withdraws it; leaving it out keeps it. */
  checkIn: {
    access: 'member',
    input: z.object({ position: positionSchema.nullish() }),
    output: returns<{ serverTime: number }>(),
  },
  /** For those who cannot check in: a newcomer, or a suspended member. */
  tellTime: { access: 'signedIn', input: z.object({}), output: returns<number>() },
});
