import { attempt } from 'es-toolkit/util/attempt';
import { mapValues } from 'es-toolkit/object/mapValues';
import { orderBy } from 'es-toolkit/array/orderBy';
import { throttle } from 'es-toolkit/function/throttle';
import { z } from 'zod/v3';
import type { ApiState } from './api';
import type { State } from './context';
import { isLasting } from './lastingReplies';
import type { LiveState } from './liveSlice';
import type { DeviceStorage } from './ports';

/** Raise it, with a migration in `restore`, when a saved slice or a cached reply changes shape. */
const CACHE_VERSION = 1;
const SAVE_INTERVAL_MS = 500;
const MAX_SAVED_REPLIES = 120;

type Saved = Partial<State>;

function newest<Entry>(
  entries: Record<string, Entry>,
  timeOf: (entry: Entry) => number | undefined,
) {
  const answered = Object.entries(entries).filter(([, entry]) => timeOf(entry));
  const sorted = orderBy(answered, [([, entry]) => timeOf(entry)], ['desc']);
  return Object.fromEntries(sorted.slice(0, MAX_SAVED_REPLIES));
}

/** Keeps each reply even if its latest refresh is under way or has failed. */
function lastingReplies(api: ApiState) {
  const queries = newest(api.queries, (query) =>
    isLasting(query) ? query?.fulfilledTimeStamp : undefined,
  );
  const settled = mapValues(queries, (query) => ({
    ...query,
    status: 'fulfilled',
    error: undefined,
  }));
  return { ...api, queries: settled, mutations: {} };
}

function lastingAnswers(live: LiveState) {
  // Listeners without an argument, the Profile's among them, are not crowded out by the others.
  const standing = Object.entries(live).filter(([key]) => key.endsWith('()'));
  const entries = {
    ...newest(live, ({ receivedAt }) => receivedAt),
    ...Object.fromEntries(standing),
  };
  return mapValues(entries, ({ data, receivedAt }) => ({ data, receivedAt }));
}

function lastingPart(state: State, name: keyof State) {
  if (name === 'api') return lastingReplies(state.api);
  return name === 'live' ? lastingAnswers(state.live) : state[name];
}

/** One account's slices on the device, an entry each, so that a keystroke saves only its draft. */
export function deviceCache(storage: DeviceStorage, memberId: string, names: (keyof State)[]) {
  const label = { version: CACHE_VERSION, memberId };
  const ownEntry = z.object({
    version: z.literal(label.version),
    memberId: z.literal(label.memberId),
    state: z.union([z.record(z.unknown()), z.array(z.unknown())]),
  });

  const writers = names.map((name) => ({
    name,
    write: throttle((state: State) => {
      storage.write(name, JSON.stringify({ ...label, state: lastingPart(state, name) }));
    }, SAVE_INTERVAL_MS),
  }));

  return {
    /** An entry that is missing, cut off or another account's is left out. */
    restore(): Saved {
      const entries = names.flatMap((name) => {
        const [, entry] = attempt(() => ownEntry.parse(JSON.parse(storage.read(name) ?? '')));
        return entry ? [[name, entry.state] as const] : [];
      });
      return Object.fromEntries(entries);
    },
    saveChanges(before: State, after: State) {
      for (const { name, write } of writers) if (before[name] !== after[name]) write(after);
    },
    flush() {
      for (const { write } of writers) write.flush();
    },
  };
}
