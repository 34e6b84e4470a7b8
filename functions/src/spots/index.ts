import type { ServerContext } from '../runtime';

export const spotsContext: ServerContext = { operations: [] };
