import type { ServerContext } from '../runtime';

export const safetyContext: ServerContext = { operations: [] };
