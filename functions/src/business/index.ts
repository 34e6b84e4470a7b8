import type { ServerContext } from '../runtime';

export const businessContext: ServerContext = { operations: [] };
