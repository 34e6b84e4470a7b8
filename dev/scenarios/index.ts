import { accountScenarios } from './account';
import { adsScenarios } from './ads';
import { catalogueScenarios } from './catalogue';
import { chatScenarios } from './chat';
import { eventsScenarios } from './events';
import { matchingScenarios } from './matching';

export const SCENARIOS = [
  ...accountScenarios,
  ...matchingScenarios,
  ...catalogueScenarios,
  ...chatScenarios,
  ...eventsScenarios,
  ...adsScenarios,
].sort((a, b) => a.check - b.check);
