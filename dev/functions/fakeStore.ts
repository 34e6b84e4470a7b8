import { PAID_TIERS } from '@bahane/domain';
import type { Store } from '@bahane/functions/src/services/stores/stores';
import { z } from 'zod/v3';

const fakeToken = z.tuple([z.literal('fake'), z.string(), z.enum(PAID_TIERS), z.coerce.number()]);

/** Honours the tokens of the billing stand-in: `fake:<id>:<tier>:<expiry>`. */
export const fakeStore: Store = {
  lookUp(token) {
    const { data } = fakeToken.safeParse(token.split(':'));
    return Promise.resolve(data ? { id: data[1], tier: data[2], expiresAt: data[3] } : null);
  },
};
