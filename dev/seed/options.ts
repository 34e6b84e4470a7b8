export interface SeedOptions {
  /** A CSV of survey answers to take the members' tastes from. */
  tastes?: string;
  members?: number;
}
