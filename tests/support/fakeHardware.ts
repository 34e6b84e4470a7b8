import { randomUUID } from 'node:crypto';
import { asyncNoop, noop } from 'es-toolkit';

function signal(initial) {
  const listeners = new Set<(value) => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      current = value;
      for (const listener of listeners) listener(value);
    },
    watch(listener) {
      listeners.add(listener);
      listener(current);
      return () => listeners.delete(listener);
    },
  };
}

/** The parts of a phone that Node lacks, with the handles that a test turns. */
export function fakeHardware({ position }) {
  const disk = new Map<string, string>();
  const connection = signal(true);
  const foreground = signal(true);
  const permission = async () => (position ? 'granted' : 'denied');
  const ports = {
    storage: {
      read: (key) => disk.get(key) ?? null,
      write: (key, value) => disk.set(key, value),
      clear: () => disk.clear(),
    },
    device: {
      watchConnection: connection.watch,
      watchForeground: foreground.watch,
      newId: randomUUID,
    },
    locator: { permission, ask: permission, position: async () => position },
    push: {
      register: async () => ({ permission: 'denied' }),
      unregister: asyncNoop,
      onMessage: () => noop,
      onOpen: () => noop,
      dismiss: asyncNoop,
      nameChannels: asyncNoop,
    },
    billing: { currentEntitlement: async () => null, watch: () => noop },
  };
  return { disk, connection, foreground, ports };
}
