import type { CoreContext } from '../runtime';

export const eventsCore: CoreContext = {};
