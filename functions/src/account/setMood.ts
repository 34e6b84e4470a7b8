import { accountOperations } from '@bahane/domain';
import { operation } from '../runtime';
import { changeProfile } from './changeProfile';

export const setMood = operation(accountOperations.setMood, (backend, caller, { mood }) =>
  changeProfile(backend, caller.id, () => ({ mood, moodSetAt: mood && backend.clock.now() })),
);
