import type { Scenario } from './scenario';

export const chatScenarios: Scenario[] = [];
