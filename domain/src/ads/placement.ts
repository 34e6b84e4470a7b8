/** Each starts one further into the ads, so that going from list to list shows another. */
const LISTS_WITH_ADS = ['events', 'spots', 'origins', 'invites'] as const;
const ROWS_BEFORE_FIRST_AD = 2;
const ROWS_BETWEEN_ADS = 12;

/** The gap below one row of a list. */
export interface AdGap {
  list: (typeof LISTS_WITH_ADS)[number];
  /** Counted from 0. */
  row: number;
  rows: number | undefined;
}

/** Whose turn it is among the ads, or null for a gap that stays empty. */
export function adTurnAt({ list, row, rows = 0 }: AdGap): number | null {
  const rowsSinceFirst = row + 1 - Math.min(rows, ROWS_BEFORE_FIRST_AD);
  if (rowsSinceFirst < 0 || rowsSinceFirst % ROWS_BETWEEN_ADS !== 0) return null;
  return LISTS_WITH_ADS.indexOf(list) + rowsSinceFirst / ROWS_BETWEEN_ADS;
}
