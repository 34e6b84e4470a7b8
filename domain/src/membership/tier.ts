export const PAID_TIERS = ['premium', 'business'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

export const TIERS = ['free', ...PAID_TIERS] as const;
export type Tier = (typeof TIERS)[number];

export const FREE_INVITES_PER_DAY = 5;
export const FREE_PROFILES_PER_DAY = 30;

/** `entitlements/{uid}`: its owner reads it, and only the server writes it. None means Free. */
export interface Entitlement {
  userId: string;
  tier: Tier;
  expiresAt: number | null;
  source: string;
}

export function tierOf(
  entitlement: Pick<Entitlement, 'tier' | 'expiresAt'> | null | undefined,
  now: number,
): Tier {
  if (!entitlement) return 'free';
  return entitlement.expiresAt === null || entitlement.expiresAt > now ? entitlement.tier : 'free';
}

/** Each tier includes those below it. */
export function includesTier(held: Tier, needed: Tier): boolean {
  return TIERS.indexOf(held) >= TIERS.indexOf(needed);
}
