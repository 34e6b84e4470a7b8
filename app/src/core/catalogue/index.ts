import type { CoreContext } from '../runtime';

export const catalogueCore: CoreContext = {};
