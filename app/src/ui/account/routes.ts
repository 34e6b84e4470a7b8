import type { ContextRoutes } from '../runtime';

export const accountRoutes: ContextRoutes = {};
