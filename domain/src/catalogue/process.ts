export const COFFEE_PROCESSES = ['washed', 'natural', 'honey', 'anaerobic', 'wetHulled'] as const;
export type CoffeeProcess = (typeof COFFEE_PROCESSES)[number];
