import { istanbulDay, MINUTE } from '../kernel';

/** Longer than any call can run, so that nothing in flight writes the member back after the erasure. */
export const ERASURE_DELAY = 2 * MINUTE;
/** The promise made to members. The job normally needs minutes. */
export const ERASURE_DEADLINE_DAYS = 30;

export interface DataExport extends Record<string, unknown> {
  exportedAt: number;
}

const TIME_FIELD = /^at$|(At|Until)$/;

/** The export as a file that a person can read, with dates in place of epoch milliseconds. */
export function exportFileOf(data: DataExport) {
  const readable = (key: string, value: unknown) =>
    TIME_FIELD.test(key) && typeof value === 'number' ? new Date(value).toISOString() : value;
  return {
    name: `bahane-${istanbulDay(data.exportedAt)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(data, readable, 2),
  };
}
