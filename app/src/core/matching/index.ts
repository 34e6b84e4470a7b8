import type { CoreContext } from '../runtime';

export const matchingCore: CoreContext = {};
