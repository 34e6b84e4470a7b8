import { UTCDate } from '@date-fns/utc';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Turkey has kept UTC+3 all year since 2016, and Hermes cannot be trusted with named zones.
const ISTANBUL_OFFSET = 3 * HOUR;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** A date whose getters, and so date-fns, read what a clock in İstanbul shows. */
export function toIstanbulClock(epochMs: number): Date {
  return new UTCDate(epochMs + ISTANBUL_OFFSET);
}

export function fromIstanbulClock(wallClock: Date): number {
  return wallClock.getTime() - ISTANBUL_OFFSET;
}

/** The calendar day in İstanbul, such as `2027-01-08`. */
export function istanbulDay(epochMs: number): string {
  return toIstanbulClock(epochMs).toISOString().slice(0, 10);
}

export function startOfIstanbulDay(epochMs: number): number {
  return Math.floor((epochMs + ISTANBUL_OFFSET) / DAY) * DAY - ISTANBUL_OFFSET;
}
