import { isAdRunning, type Ad } from './ad';

/** Each starts one further into the ads, so that going from list to list shows another. */
const LISTS_WITH_ADS = ['events', 'spots', 'origins', 'invites'] as const;
const ROWS_BEFORE_FIRST_AD = 2;
const ROWS_BETWEEN_ADS = 12;
/** On either side of a banner. It never repeats one of these. */
const NEIGHBOURING_ROWS = 2;

/** The gap below one row of a list. */
export interface AdGap {
  list: (typeof LISTS_WITH_ADS)[number];
  rows: readonly { id: string }[] | undefined;
  /** Counted from 0. */
  row: number;
}

function bannersAbove({ row, rows = [] }: AdGap): number {
  return (row + 1 - Math.min(rows.length, ROWS_BEFORE_FIRST_AD)) / ROWS_BETWEEN_ADS;
}

export const holdsBanner = (gap: AdGap): boolean => Number.isInteger(bannersAbove(gap));

/** The ad for a gap that holds a banner, or null if none suits it. */
export function chooseAd(ads: Ad[], gap: AdGap, now: number): Ad | null {
  const { list, row, rows = [] } = gap;
  const nearby = rows.slice(Math.max(0, row + 1 - NEIGHBOURING_ROWS), row + 1 + NEIGHBOURING_ROWS);
  const suitable = ads.filter(
    (ad) => isAdRunning(ad, now) && !nearby.some(({ id }) => id === ad.id),
  );
  const turn = LISTS_WITH_ADS.indexOf(list) + bannersAbove(gap);
  return suitable[turn % suitable.length] ?? null;
}
