import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Keeps the splash up while the sign-in, the saved state and the opening link are read. */
export const holdSplash = () => void preventAutoHideAsync();

/** Mounted together with the first screen. */
export function SplashEnd() {
  useEffect(() => hide(), []);
  return null;
}
