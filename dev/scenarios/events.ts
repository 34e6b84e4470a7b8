import type { Scenario } from './scenario';

export const eventsScenarios: Scenario[] = [];
