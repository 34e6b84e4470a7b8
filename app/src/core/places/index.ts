import type { CoreContext } from '../runtime';
import { devicePositionSlice } from './devicePosition';

export { deviceLocated, selectDevicePosition } from './devicePosition';
export { locateDevice } from './locateDevice';
export type * from './ports';

export const placesCore: CoreContext = { slices: [devicePositionSlice] };
