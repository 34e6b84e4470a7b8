import { MINUTE } from '@bahane/domain';
import { useEffect, useState } from 'react';
import { usePorts } from './store';

/** The server's time, refreshed every `stepMs`. */
export function useNow(stepMs = MINUTE): number {
  const { clock } = usePorts();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), stepMs);
    return () => clearInterval(timer);
  }, [clock, stepMs]);
  return now;
}
