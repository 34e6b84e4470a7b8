import type { Scenario } from './scenario';

export const adsScenarios: Scenario[] = [];
