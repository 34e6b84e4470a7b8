import { PAID_TIERS } from '@bahane/domain';
import type { Store } from '@bahane/functions/src/services/stores/stores';
import { z } from 'zod/v3';

const fakeToken = z.tuple([z.literal('fake'), z.string(), z.enum(PAID_TIERS), z.coerce.number()]);

/** Honours the tokens of the billing stand-in: `fake:<account token>:<tier>:<paid until>`. */
export const fakeStore: Store = {
  lookUp(id) {
    const { data } = fakeToken.safeParse(id.split(':'));
    if (!data) return Promise.resolve(null);
    const [, accountToken, tier, paidUntil] = data;
    return Promise.resolve({
      id,
      accountToken,
      tier,
      paidUntil,
      state: 'active',
      renews: false,
      isSandbox: true,
    });
  },
};
