import type { CatalogueStatus } from './coffee';

/** `shelfItems/{memberId}_{coffeeId}`: its owner reads it, and only the server writes it. */
export interface ShelfItem {
  memberId: string;
  coffeeId: string;
  scannedAt: number | null;
  liked: boolean;
  /** The member's city, where others may learn of the like. */
  cityId: string;
  touchedAt: number;
}

export const shelfItemId = (memberId: string, coffeeId: string) => `${memberId}_${coffeeId}`;

/** `suggestions/{authorId}_{gtin}`: one member's part in a suggested coffee. Only they read it. */
export interface CoffeeSuggestion {
  authorId: string;
  gtin: string;
  coffeeId: string;
  name: string;
  brandName: string;
  status: CatalogueStatus;
  /** The moderator's, for a rejection. */
  reason: string | null;
  createdAt: number;
}

export const MAX_LISTED_SUGGESTIONS = 100;
/** Scans that the phone holds while they wait for a connection or for their coffee. */
export const MAX_KEPT_SCANS = 200;
/** The phone remembers this many coffees that were opened, and as many that were only listed. */
export const SEEN_COFFEES_KEPT = 200;
