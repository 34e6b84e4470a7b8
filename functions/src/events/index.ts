import type { ServerContext } from '../runtime';

export const eventsContext: ServerContext = { operations: [] };
