import type { ServerContext } from '../runtime';

export const catalogueContext: ServerContext = { operations: [] };
