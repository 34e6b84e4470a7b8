import type { CoreContext } from '../runtime';

export const moderationCore: CoreContext = {};
