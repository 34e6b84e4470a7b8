import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../tokens';

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export const useKeyboardOpen = () =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());

const NARROW_PHONE = 360;
const SHORT_PHONE = 700;

export const useIsNarrow = () => useWindowDimensions().width < NARROW_PHONE;
export const useIsShort = () => useWindowDimensions().height < SHORT_PHONE;

export const useInsideTabs = () => use(TabBarLayoutContext) !== undefined;

/** The gap above the header, clear of the status bar. */
export const useTopEdge = () => Math.max(useSafeAreaInsets().top, space.xs);

/** The gap under whatever floats lowest, clear of the home bar. */
export const useBottomEdge = () => Math.max(useSafeAreaInsets().bottom, space.md);

/** The room that content leaves at the bottom for the home bar and, on a tab, the tab bar. */
export function useBottomClearance(): number {
  const edge = useBottomEdge();
  const insideTabs = useInsideTabs();
  if (useKeyboardOpen()) return space.sm;
  return insideTabs ? edge + size.tabBar + space.sm : edge;
}
