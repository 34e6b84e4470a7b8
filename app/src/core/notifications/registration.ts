import { notificationsOperations as operations, SECOND } from '@bahane/domain';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { selectIsOnline, triage, type UseCase } from '../runtime';
import { pushSlice } from './pushSlice';

/** Signing out waits no longer than this for the server and the push service. */
const FAREWELL_TIMEOUT = 3 * SECOND;

const { changed } = pushSlice.actions;

/** Gives the server this phone's token. What fails here is tried again at the next arrival. */
export const registerDevice =
  ({ ask }: { ask: boolean }): UseCase<Promise<void>> =>
  async (dispatch, getState, { push, server, crashes }) => {
    // There is no token without a network, on a simulator, or without Google's services.
    const registration = await push.register({ ask }).catch(() => null);
    dispatch(changed({ permission: registration?.permission ?? null }));
    if (registration?.permission !== 'granted' || !selectIsOnline(getState())) return;

    const { address } = registration;
    if (address.token === getState().push.token) return;
    try {
      await server.call(operations.registerDevice, address);
      dispatch(changed({ token: address.token }));
    } catch (error) {
      triage(error, crashes);
    }
  };

/** Before signing out. If the server is out of reach, it learns from its next push to the voided token. */
export const forgetDevice: UseCase<Promise<void>> = async (
  _dispatch,
  getState,
  { push, server },
) => {
  const { token } = getState().push;
  const farewells = [
    push.unregister(),
    ...(token ? [server.call(operations.unregisterDevice, { token })] : []),
  ];
  await Promise.allSettled(
    farewells.map((farewell) => withTimeout(() => farewell, FAREWELL_TIMEOUT)),
  );
};
