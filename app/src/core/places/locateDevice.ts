import { POSITION_FIX_TIMEOUT, type Position } from '@bahane/domain';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { UseCase } from '../runtime';
import { deviceLocated, locationRefused } from './devicePosition';

export type Fix = { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

/** The time limit starts once the member has answered the system's question. */
export const locateDevice =
  ({ ask }: { ask: boolean }): UseCase<Promise<Fix>> =>
  async (dispatch, _getState, { locator }) => {
    try {
      if ((await (ask ? locator.ask() : locator.permission())) !== 'granted') {
        dispatch(locationRefused());
        return { status: 'denied' };
      }
      const position = await withTimeout(() => locator.position(), POSITION_FIX_TIMEOUT);
      dispatch(deviceLocated(position));
      return { status: 'found', position };
    } catch {
      return { status: 'unavailable' };
    }
  };
