import { forgetDevice } from './notifications';
import type { UseCase } from './runtime';

export const signOut: UseCase<Promise<void>> = async (dispatch, _getState, { identity }) => {
  await dispatch(forgetDevice);
  await identity.signOut();
};
