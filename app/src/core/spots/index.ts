import type { CoreContext } from '../runtime';

export const spotsCore: CoreContext = {};
