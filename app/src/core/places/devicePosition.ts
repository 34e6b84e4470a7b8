import type { Position } from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DevicePositionState {
  position: Position | null;
}

declare module '../runtime/context' {
  interface State {
    devicePosition: DevicePositionState;
  }
}

const initialState: DevicePositionState = { position: null };

/** The exact position. It lives in memory only. */
export const devicePositionSlice = createSlice({
  name: 'devicePosition',
  initialState,
  reducers: {
    deviceLocated: (_, { payload }: PayloadAction<Position>) => ({ position: payload }),
    locationRefused: () => initialState,
  },
  selectors: { selectDevicePosition: ({ position }) => position },
});

export const { deviceLocated, locationRefused } = devicePositionSlice.actions;
export const { selectDevicePosition } = devicePositionSlice.selectors;
