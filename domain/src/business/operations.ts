import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod/v3';
import type { MemberSummary } from '../account';
import { brandFields, COFFEE_LIMITS, coffeeFields, gtinSchema } from '../catalogue';
import type { Attendance } from '../events';
import { defineOperations, idSchema, perDay, perHour, returns } from '../kernel';
import { MAX_ROASTERS_PER_VENUE, venueFields } from '../spots';
import type { Analytics } from './analytics';
import { claimFields } from './claim';
import { holdingSchema } from './holding';

export type Guest = MemberSummary & Pick<Attendance, 'joinedAt' | 'arrival'>;

export interface GuestList {
  title: string;
  /** In alphabetical order, without the host. */
  guests: Guest[];
  /** Seats held by members whom the host is not shown. */
  unnamed: number;
}

const distinct = (item: z.ZodType<string>, max: number) =>
  z
    .array(item)
    .max(max)
    .transform((items) => uniq(items));

const forBusiness = { access: 'member', refusals: ['needs-business'] } as const;
const edit = { ...forBusiness, output: returns(), rate: perHour(200) } as const;

export const businessOperations = defineOperations({
  /** Claiming again replaces the evidence, also after a rejection. */
  claimHolding: {
    access: 'member',
    input: claimFields.extend({ target: holdingSchema }),
    output: returns(),
    refusals: ['needs-business', 'already-yours', 'too-many-claims'],
    rate: perDay(80),
  },
  /** Withdraws a claim, and gives up the page if it was granted. It needs no tier. */
  releaseHolding: { access: 'member', input: holdingSchema, output: returns(), rate: perHour(200) },

  editVenue: {
    ...edit,
    input: venueFields.extend({
      venueId: idSchema,
      roasterIds: distinct(idSchema, MAX_ROASTERS_PER_VENUE),
    }),
  },
  editBrand: {
    ...edit,
    input: brandFields.extend({ brandId: idSchema }),
    refusals: ['needs-business', 'brand-renamed'],
  },
  /** An unknown `coffeeId` adds a coffee. It is listed at once, without a moderator. */
  saveBrandCoffee: {
    ...edit,
    input: coffeeFields.omit({ brandName: true }).extend({
      brandId: idSchema,
      coffeeId: idSchema,
      gtins: distinct(gtinSchema, COFFEE_LIMITS.barcodes),
    }),
    refusals: ['needs-business', 'barcode-taken', 'barcode-suggested'],
  },
  removeBrandCoffee: { ...edit, input: z.object({ brandId: idSchema, coffeeId: idSchema }) },

  getGuestList: {
    ...forBusiness,
    input: z.object({ eventId: idSchema }),
    output: returns<GuestList>(),
  },

  recordView: { access: 'member', input: holdingSchema, output: returns(), rate: perHour(600) },
  getAnalytics: { ...forBusiness, input: holdingSchema, output: returns<Analytics>() },
});
