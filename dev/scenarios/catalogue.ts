import type { Scenario } from './scenario';

export const catalogueScenarios: Scenario[] = [];
