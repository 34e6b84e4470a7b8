import type { ServerContext } from '../runtime';

export const moderationContext: ServerContext = { operations: [] };
