import type { Clock } from '@bahane/domain';
import type { SettableClock } from './ports';

/** The device's clock, corrected to the server's, which is the one that decides. */
export function serverClock(deviceClock: Clock): SettableClock {
  let offset = 0;
  const watchers = new Set<() => void>();
  return {
    now: () => deviceClock.now() + offset,
    setTo(serverTime) {
      offset = serverTime - deviceClock.now();
      for (const onSet of watchers) onSet();
    },
    watch(onSet) {
      watchers.add(onSet);
      return () => watchers.delete(onSet);
    },
  };
}
