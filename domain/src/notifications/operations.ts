import { z } from 'zod/v3';
import { defineOperations, perHour, returns } from '../kernel';
import { pushAddressSchema } from './device';
import { NOTICE_KINDS } from './notice';

export const notificationsOperations = defineOperations({
  /** Takes the phone over from whoever was signed in on it before. */
  registerDevice: {
    access: 'member',
    input: pushAddressSchema,
    output: returns(),
    rate: perHour(60),
  },
  unregisterDevice: {
    access: 'signedIn',
    input: pushAddressSchema.pick({ token: true }),
    output: returns(),
  },
  chooseNotice: {
    access: 'member',
    input: z.object({ kind: z.enum(NOTICE_KINDS), wanted: z.boolean() }),
    output: returns(),
    rate: perHour(200),
  },
});
