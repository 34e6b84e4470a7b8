import type { ContextRoutes } from '../runtime';

export const chatRoutes: ContextRoutes = {};
