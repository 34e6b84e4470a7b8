import { snapToGrid } from '@bahane/domain';
import { locateDevice } from '../places';
import { cameToFront, listen, reconnected, type State, type UseCase } from '../runtime';
import { isAnyOf } from '@reduxjs/toolkit';
import { accountApi } from './endpoints';
import { selectOwnProfile } from './ownProfile';

export const selectIsMember = (state: State) => selectOwnProfile(state)?.status === 'active';

/** Tells the server that the member is active, and in which grid cell. Returns how locating went. */
export const checkIn =
  ({ ask }: { ask: boolean }): UseCase<Promise<'found' | 'denied' | 'unavailable'>> =>
  async (dispatch) => {
    const fix = await dispatch(locateDevice({ ask }));
    // Taking the permission away withdraws the stored cell; a missing fix leaves it.
    const withoutFix = fix.status === 'denied' ? null : undefined;
    const position = fix.status === 'found' ? snapToGrid(fix.position) : withoutFix;
    await dispatch(accountApi.endpoints.checkIn.initiate({ position }, { track: false }));
    return fix.status;
  };

/** Runs `useCase` once the account has an active Profile, and on each return to the front or online. */
export const wheneverMemberArrives =
  (useCase: UseCase<unknown>): UseCase =>
  (dispatch, getState) => {
    const effect = () => {
      if (selectIsMember(getState())) dispatch(useCase);
    };
    effect();
    dispatch(listen({ matcher: isAnyOf(cameToFront, reconnected), effect }));
    dispatch(
      listen({
        predicate: (_, now, before) => selectIsMember(now) && !selectIsMember(before),
        effect,
      }),
    );
  };
