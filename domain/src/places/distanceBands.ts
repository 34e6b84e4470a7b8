/** How far away another member is, nearest first. Nobody learns more than the band. */
export const DISTANCE_BANDS = ['under2', 'under5', 'under10', 'under25', 'far'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

/** A band holds `fromKm` and everything below `toKm`. */
export const DISTANCE_BAND_RANGES: Record<DistanceBand, { fromKm: number; toKm: number }> = {
  under2: { fromKm: 0, toKm: 2 },
  under5: { fromKm: 2, toKm: 5 },
  under10: { fromKm: 5, toKm: 10 },
  under25: { fromKm: 10, toKm: 25 },
  far: { fromKm: 25, toKm: Infinity },
};

export const distanceBandOf = (km: number): DistanceBand =>
  DISTANCE_BANDS.find((band) => km < DISTANCE_BAND_RANGES[band].toKm) ?? 'far';
