import type { ServerContext } from '../runtime';

export const matchingContext: ServerContext = { operations: [] };
