import { clamp } from 'es-toolkit/math/clamp';
import { orderBy } from 'es-toolkit/array/orderBy';
import { DAY, HOUR, MINUTE } from '../kernel';
import { PAID_TIERS, TIERS, type Entitlement, type PaidTier } from './tier';

/** The same in both stores. Apple's two share one subscription group. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  premium: 'app.bahane.premium.monthly',
  business: 'app.bahane.business.monthly',
};

export const tierOfProduct = (productId: string) =>
  PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId);

/** Covers the moments between a renewal at the store and our hearing of it. */
export const RENEWAL_LEEWAY = HOUR;
/** How long an unreachable store is trusted to have renewed. */
export const STORE_OUTAGE_GRACE = 3 * DAY;
/** A refund is noticed within this time. */
export const SUBSCRIPTION_RECHECK = 12 * HOUR;
const SUBSCRIPTION_RETRY = 5 * MINUTE;
/** Both stores stop trying to collect a failed renewal by then. */
const RECOVERY_WINDOW = 60 * DAY;

/** What a store last said of a subscription. */
export interface SubscriptionTerms {
  tier: PaidTier;
  /** `active` includes a grace period, and a cancelled period that has yet to run out. */
  state: 'active' | 'pending' | 'ended';
  paidUntil: number;
  renews: boolean;
}

export interface SubscriptionSchedule {
  grantedUntil: number;
  /** When to ask the store again. Null once the subscription cannot come back. */
  checkAt: number | null;
}

export function scheduleOf(
  { state, paidUntil, renews }: SubscriptionTerms,
  now: number,
): SubscriptionSchedule {
  const grantedUntil = state === 'active' ? paidUntil + (renews ? RENEWAL_LEEWAY : 0) : 0;
  if (paidUntil > now)
    return { grantedUntil, checkAt: Math.min(paidUntil, now + SUBSCRIPTION_RECHECK) };

  const overdue = now - paidUntil;
  const pause = clamp(overdue / 4, SUBSCRIPTION_RETRY, SUBSCRIPTION_RECHECK);
  return { grantedUntil, checkAt: overdue > RECOVERY_WINDOW ? null : now + pause };
}

/** A store that cannot be reached takes nothing away. */
export function scheduleInOutage(
  known: SubscriptionTerms & SubscriptionSchedule,
  now: number,
): SubscriptionSchedule {
  const isTrusted =
    known.state === 'active' && known.renews && now < known.paidUntil + STORE_OUTAGE_GRACE;
  return {
    grantedUntil: Math.max(known.grantedUntil, isTrusted ? now + RENEWAL_LEEWAY : 0),
    checkAt: now + SUBSCRIPTION_RETRY,
  };
}

/** The best of a member's subscriptions: the highest tier, and of those the longest. */
export function entitlementFrom(
  userId: string,
  subscriptions: { tier: PaidTier; grantedUntil: number; source: string }[],
  now: number,
): Entitlement {
  const running = subscriptions.filter(({ grantedUntil }) => grantedUntil > now);
  const [best] = orderBy(running, [({ tier }) => TIERS.indexOf(tier), 'grantedUntil'], ['desc']);
  if (!best) return { userId, tier: 'free', expiresAt: null, source: 'lapsed' };
  return { userId, tier: best.tier, expiresAt: best.grantedUntil, source: best.source };
}
