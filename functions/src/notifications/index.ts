import type { ServerContext } from '../runtime';

export const notificationsContext: ServerContext = { operations: [] };
