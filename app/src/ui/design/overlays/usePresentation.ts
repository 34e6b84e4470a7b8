import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** Presents a modal sheet for as long as it is mounted, and reports each way of leaving it. */
export function usePresentation(onClose: () => void) {
  const modal = useRef<BottomSheetModal>(null);
  const navigation = use(NavigationContext);
  // Emptied on unmount: a sheet that is still sliding away must not close its successor.
  const close = useRef<() => void>(undefined);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  // The library leaves a sheet on screen if it is unmounted before it has opened.
  const hasOpened = useRef(false);
  useLayoutEffect(() => {
    const sheet = modal.current;
    return () => {
      if (!hasOpened.current) sheet?.dismiss();
    };
  }, []);

  useEffect(() => {
    close.current = onClose;
    return () => {
      close.current = undefined;
    };
  }, [onClose]);

  useEffect(() => navigation?.addListener('blur', () => close.current?.()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close.current?.();
      return true;
    });
    return () => listener.remove();
  }, []);

  const onChange = () => {
    hasOpened.current = true;
  };
  return { modal, onChange, onDismiss: () => close.current?.() };
}
