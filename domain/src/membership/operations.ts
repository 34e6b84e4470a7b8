import { z } from 'zod/v3';
import { defineOperations, perHour, returns } from '../kernel';
import type { Entitlement } from './tier';

const PURCHASE_TOKEN_MAX_LENGTH = 4096;

/** All that the server takes from the phone: the store itself says what it is worth. */
const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  token: z.string().min(1).max(PURCHASE_TOKEN_MAX_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const membershipOperations = defineOperations({
  /** The UUID that the store keeps with a purchase, to say whose it is. */
  beginPurchase: {
    access: 'member',
    input: z.object({}),
    output: returns<{ accountToken: string }>(),
    rate: perHour(30),
  },
  redeemPurchase: {
    access: 'member',
    input: receiptSchema,
    output: returns<Entitlement>(),
    refusals: [
      'purchase-not-valid',
      'purchase-pending',
      'store-unreachable',
      'purchase-of-another-member',
    ],
    rate: perHour(30),
  },
});
