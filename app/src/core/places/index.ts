import type { CoreContext } from '../runtime';

export const placesCore: CoreContext = {};
