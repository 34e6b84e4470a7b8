import type { Scenario } from './scenario';

export const matchingScenarios: Scenario[] = [];
