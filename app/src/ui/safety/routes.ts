import type { ContextRoutes } from '../runtime';

export const safetyRoutes: ContextRoutes = {};
