import type { ServerContext } from '../runtime';

export const adsContext: ServerContext = { operations: [] };
