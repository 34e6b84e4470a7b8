import { createContext, use } from 'react';

export interface Haptics {
  play(kind: 'select' | 'impact' | 'success' | 'warning'): void;
}

// The crash screen draws above the provider, where buttons are simply silent.
export const HapticsContext = createContext<Haptics>({ play: () => undefined });
export const OfflineContext = createContext(false);

export const useHaptics = () => use(HapticsContext);
export const useOffline = () => use(OfflineContext);
