import { MINUTE } from '@bahane/domain';
import { useEffect, useState } from 'react';
import { usePorts } from './store';

/** The server's time, refreshed every `stepMs` and whenever the server tells it. */
export function useNow(stepMs = MINUTE): number {
  const { clock } = usePorts();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refresh = () => setNow(clock.now());
    const timer = setInterval(refresh, stepMs);
    const stopWatching = clock.watch(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [clock, stepMs]);
  return now;
}
