import { changeEach, type Job } from '../runtime';
import { pairs } from './collections';
import { lockPair } from './pair';

/** Stores what the clock has already decided: expired invites close, and ended cooldowns go. */
export const tidyPairs: Job = (backend) =>
  changeEach(
    pairs(backend.db).where('lapsesAt', '<=', backend.clock.now()),
    async (change, { memberIds }) => {
      const pair = await lockPair(backend, change, ...memberIds);
      pair.save();
    },
  );
