import { z } from 'zod/v3';
import { defineOperations, returns } from '../kernel';
import type { Ad } from './ad';

export const adsOperations = defineOperations({
  /** From the caller's city, venues and events by turns. A paying member gets none. */
  listAds: { access: 'member', input: z.object({}), output: returns<Ad[]>() },
});
