import type { CoreContext } from '../runtime';

export const chatCore: CoreContext = {};
