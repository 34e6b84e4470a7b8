import type { AdGap, Holding } from '@bahane/domain';
import { createContext, use, type ComponentType } from 'react';

/** What a later context draws inside the screens of an earlier one, which cannot import it. */
export interface Slots {
  AdBanner: ComponentType<AdGap>;
  PageOwnership: ComponentType<Holding & { ownerId: string | null }>;
}

export const SlotsContext = createContext<Slots | null>(null);

export function useSlots(): Slots {
  const slots = use(SlotsContext);
  if (!slots) throw new Error('useSlots needs the provider that Root mounts');
  return slots;
}
