import type { ContextRoutes } from '../runtime';

export const spotsRoutes: ContextRoutes = {};
