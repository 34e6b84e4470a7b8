import type { ContextRoutes } from '../runtime';

export const catalogueRoutes: ContextRoutes = {};
