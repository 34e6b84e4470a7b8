import { createContext, use, useCallback, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { space } from '../tokens';

export const RevealContext = createContext<((view: View) => void) | null>(null);

/** Scrolls the view that takes this ref into sight, by default on its Screen, whenever `when` turns true. */
export function useRevealed(when: boolean, scroller = RevealContext) {
  const view = useRef<View>(null);
  const reveal = use(scroller);
  useEffect(() => {
    if (when && view.current) reveal?.(view.current);
  }, [when, reveal]);
  return view;
}

/** The scroll view's side. Of the views that ask within one frame, the first wins. */
export function useRevealing(scrolled: SharedValue<number>) {
  const scrollView = useRef<ScrollView>(null);
  const isTaken = useRef(false);
  const animated = !useReducedMotion();

  const reveal = useCallback(
    (view: View) => {
      if (isTaken.current) return;
      isTaken.current = true;
      requestAnimationFrame(() => {
        isTaken.current = false;
        scrollView.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, frameTop, _width, frameHeight) => {
            view.measureInWindow((_left, top, _breadth, height) => {
              const above = Math.min(top - space.md - frameTop, 0);
              const below = Math.max(top + height + space.md - frameTop - frameHeight, 0);
              scrollView.current?.scrollTo({ y: scrolled.get() + (below || above), animated });
            });
          });
      });
    },
    [scrolled, animated],
  );
  return { scrollView, reveal };
}
