import type { ContextRoutes } from '../runtime';

export const matchingRoutes: ContextRoutes = {};
