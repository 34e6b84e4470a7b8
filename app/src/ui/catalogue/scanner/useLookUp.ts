import type { Barcode } from '@bahane/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { scanBarcode, type ScanResult } from '../../../core/catalogue';
import { useHaptics } from '../../design';
import { useAppDispatch, useAppNavigation, useIsOnline } from '../../runtime';

export interface Attempt {
  barcode: Barcode;
  /** Missing while the answer is on its way. */
  result?: ScanResult;
}

/** Takes a code to its coffee's page, or keeps the answer for the screen to show. */
export function useLookUp(onFound?: () => void) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState<Attempt>();
  const latest = useRef<Barcode>(undefined);

  async function lookUp(barcode: Barcode) {
    latest.current = barcode;
    setAttempt({ barcode });
    const result = await dispatch(scanBarcode(barcode));
    if (latest.current !== barcode) return;
    setAttempt({ barcode, result });
    if (!navigation.isFocused()) return;
    haptics.play(result.kind === 'found' ? 'success' : 'warning');
    if (result.kind !== 'found') return;
    onFound?.();
    navigation.navigate('Coffee', { coffeeId: result.coffee.id });
  }

  function dismiss() {
    latest.current = undefined;
    setAttempt(undefined);
  }

  const onReconnect = useEffectEvent(() => {
    if (attempt?.result?.kind === 'kept') void lookUp(attempt.barcode);
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- it starts a request and shows the wait
    if (isOnline) onReconnect();
  }, [isOnline]);

  return { attempt, lookUp, dismiss };
}

export type LookUp = ReturnType<typeof useLookUp>;
