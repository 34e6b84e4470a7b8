import { POSITION_FIX_TIMEOUT } from '@bahane/domain';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { afterEach, expect, it, vi } from 'vitest';
import { locateDevice, selectDevicePosition } from '.';
import { devicePositionSlice } from './devicePosition';

const MODA = { lat: 40.9843, lng: 29.0251 };

function phone() {
  const locator = {
    permission: async () => 'undetermined',
    ask: async () => 'granted',
    position: async () => MODA,
  };
  const store = configureStore({
    reducer: combineSlices(devicePositionSlice),
    middleware: (defaults) => defaults({ thunk: { extraArgument: { locator } } }),
  });
  return {
    locator,
    locate: (ask) => store.dispatch(locateDevice({ ask })),
    position: () => selectDevicePosition(store.getState()),
  };
}

afterEach(() => vi.useRealTimers());

it('asks only when told to, and forgets the position once the permission is gone', async () => {
  const { locator, locate, position } = phone();
  expect(await locate(false)).toEqual({ status: 'denied' });
  expect([await locate(true), position()]).toEqual([{ status: 'found', position: MODA }, MODA]);
  locator.permission = async () => 'denied';
  expect([await locate(false), position()]).toEqual([{ status: 'denied' }, null]);
});

it('gives up after 8 seconds on a request that never answers', async () => {
  vi.useFakeTimers();
  const { locator, locate } = phone();
  locator.position = () => new Promise(noop);
  const fix = locate(true);
  await vi.advanceTimersByTimeAsync(POSITION_FIX_TIMEOUT);
  expect(await fix).toEqual({ status: 'unavailable' });
});
