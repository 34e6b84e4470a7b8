import type { ContextRoutes } from '../runtime';

export const businessRoutes: ContextRoutes = {};
