import type { ServerContext } from '../runtime';

export const chatContext: ServerContext = { operations: [] };
