import type { UseCase } from './runtime';

export const signOut: UseCase<Promise<void>> = async (_dispatch, _getState, { identity }) => {
  await identity.signOut();
};
