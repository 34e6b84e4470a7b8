import { accountOperations, istanbulDay, moveTo, type Profile } from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import { operation } from '../runtime';
import { changeProfile } from './changeProfile';

export const checkIn = operation(
  accountOperations.checkIn,
  async (backend, caller, { position }) => {
    const now = backend.clock.now();
    // Activity is kept by the day, so most check-ins write nothing.
    const checkedIn = (profile: Profile): Profile => ({
      ...profile,
      ...(istanbulDay(profile.lastActiveAt) !== istanbulDay(now) && { lastActiveAt: now }),
      ...(position !== undefined && moveTo(profile, position, now)),
    });
    if (!isEqual(checkedIn(caller), caller)) await changeProfile(backend, caller.id, checkedIn);
    return { serverTime: now };
  },
);
