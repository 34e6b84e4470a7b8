import { z } from 'zod/v3';
import type { Profile } from '../account';
import { idSchema } from '../kernel';
import type { Entitlement } from '../membership';

export const HOLDING_KINDS = ['venue', 'brand'] as const;
export type HoldingKind = (typeof HOLDING_KINDS)[number];

/** A page that a business can own. */
export const holdingSchema = z.object({ kind: z.enum(HOLDING_KINDS), id: idSchema });
export type Holding = z.infer<typeof holdingSchema>;

export const holdingKey = ({ kind, id }: Holding): string => `${kind}_${id}`;

export const BUSINESS_PANEL_PATH = '/business';

/** The last instant that a Date can hold. */
const FOR_EVER = 8.64e15;

/** When the badge of this member's venues ends, or null if they have none. */
export function featuredUntilFor(
  owner: Pick<Profile, 'status'> | undefined,
  entitlement: Pick<Entitlement, 'tier' | 'expiresAt'> | undefined,
): number | null {
  if (owner?.status !== 'active' || entitlement?.tier !== 'business') return null;
  return entitlement.expiresAt ?? FOR_EVER;
}
