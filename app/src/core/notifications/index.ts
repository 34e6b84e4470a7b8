import type { CoreContext } from '../runtime';

export const notificationsCore: CoreContext = {};
