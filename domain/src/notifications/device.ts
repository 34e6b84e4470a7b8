import { z } from 'zod/v3';

export const MAX_DEVICES_PER_MEMBER = 10;

/** Where a phone's pushes are sent. */
export const pushAddressSchema = z.object({
  // An APNs token becomes part of a request's path.
  token: z.string().regex(/^[\w:-]{8,1024}$/),
  platform: z.enum(['ios', 'android']),
  /** Apple serves development builds from a host of their own. */
  sandbox: z.boolean(),
});
export type PushAddress = z.infer<typeof pushAddressSchema>;
