import { useScrollToTop } from '@react-navigation/native';

/** A tap on the open tab scrolls `target` to its top. Its hook throws outside a navigator. */
export function BackToTop({ target }: { target: Parameters<typeof useScrollToTop>[0] }) {
  useScrollToTop(target);
  return null;
}
