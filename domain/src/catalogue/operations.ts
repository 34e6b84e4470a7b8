import { z } from 'zod/v3';
import type { MemberSummary } from '../account';
import { defineOperations, idSchema, perDay, perHour, returns } from '../kernel';
import { gtinSchema } from './barcode';
import { suggestionFields } from './coffee';
import type { CoffeeSuggestion } from './shelf';

export const MAX_COFFEE_PEOPLE = 6;

export interface CoffeePerson {
  member: MemberSummary;
  /** Their compatibility with the viewer. */
  score: number;
  /** Otherwise they are listed because it fits their taste. */
  likesIt: boolean;
}

const coffeeId = idSchema;

export const catalogueOperations = defineOperations({
  /** `scannedAt` is earlier than now for a scan that was made offline. */
  recordScan: {
    access: 'member',
    input: z.object({ coffeeId, scannedAt: z.number().int().positive() }),
    output: returns(),
    rate: perHour(600),
  },
  likeCoffee: {
    access: 'member',
    input: z.object({ coffeeId, liked: z.boolean() }),
    output: returns(),
    rate: perHour(300),
  },
  removeFromShelf: { access: 'member', input: z.object({ coffeeId }), output: returns() },
  listCoffeePeople: {
    access: 'member',
    input: z.object({ coffeeId }),
    output: returns<CoffeePerson[]>(),
    rate: perHour(600),
  },
  /** Answers `approved` when the code has joined the catalogue in the meantime. */
  suggestCoffee: {
    access: 'member',
    input: suggestionFields.extend({ gtin: gtinSchema }),
    output: returns<Pick<CoffeeSuggestion, 'coffeeId' | 'status'>>(),
    rate: perDay(40),
  },
});
