import type { CoreContext } from '../runtime';

export const safetyCore: CoreContext = {};
