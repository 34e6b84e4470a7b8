import type { Profile } from '@bahane/domain';
import { listen, type UseCase } from '../runtime';
import { selectOwnProfile } from './ownProfile';

type Known = Profile | null | undefined;

/** A phone that was offline during the deletion only sees the Profile vanish. */
const isDeleted = (now: Known, before: Known) =>
  now !== before && (now ? now.status === 'deleted' : Boolean(before));

/** Keeps the sign-in in step with what the server did to the account, from here or elsewhere. */
export const followOwnProfile: UseCase = (dispatch, _getState, { identity }) => {
  dispatch(
    listen({
      predicate: (_action, now, before) =>
        isDeleted(selectOwnProfile(now), selectOwnProfile(before)),
      effect: () => identity.signOut(),
    }),
  );
  dispatch(
    listen({
      predicate: (_action, now, before) =>
        selectOwnProfile(now)?.role === 'admin' && selectOwnProfile(before)?.role === 'user',
      effect: () => identity.refreshClaims(),
    }),
  );
};
