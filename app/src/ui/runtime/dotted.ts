import { compact } from 'es-toolkit/array/compact';

/** "Barista · 2–5 km", leaving out the facts that are missing. */
export const dotted = (...facts: (string | null | undefined | false)[]) =>
  compact(facts).join(' · ');
