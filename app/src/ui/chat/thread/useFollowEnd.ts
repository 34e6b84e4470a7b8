import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';

const NEAR_END = 80;

/**
 * Keeps a list at its end until the member scrolls up. FlashList's own threshold goes by distance
 * alone, so a row that grows after it is laid out, such as a card that loads, would shake it off.
 */
export function useFollowEnd<Item>(list: RefObject<FlashListRef<Item> | null>) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const scroll = useRef({ offset: 0, isFollowing: true });

  const goToEnd = useCallback(() => {
    scroll.current.isFollowing = true;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  function keepUp() {
    if (scroll.current.isFollowing) goToEnd();
  }

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const { contentOffset, contentSize, layoutMeasurement: view } = nativeEvent;
    const isNearEnd = contentSize.height - view.height - contentOffset.y <= NEAR_END;
    const wentUp = contentOffset.y < scroll.current.offset;
    scroll.current = {
      offset: contentOffset.y,
      isFollowing: isNearEnd || (scroll.current.isFollowing && !wentUp),
    };
    setIsAtEnd(scroll.current.isFollowing);
  }

  return {
    isAtEnd,
    goToEnd,
    listProps: { onScroll, onContentSizeChange: keepUp, onLayout: keepUp },
  };
}
