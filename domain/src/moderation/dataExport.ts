import { sortBy } from 'es-toolkit/array/sortBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod/v3';
import type { Message } from '../chat';
import { idSchema, istanbulDay } from '../kernel';

/** Rows of each list in one reply. */
export const EXPORT_PAGE_SIZE = 500;
const MAX_HEADINGS = 50;
const DOCUMENT_PATH = /^[A-Za-z0-9-][\w-]{0,300}(\/[A-Za-z0-9-][\w-]{0,300}){0,3}$/;

/** Where each unfinished list goes on. It is empty before the first page and after the last. */
export const exportCursorSchema = z
  .array(z.object({ heading: idSchema, path: z.string().regex(DOCUMENT_PATH) }))
  .max(MAX_HEADINGS);
type ExportCursor = z.infer<typeof exportCursorSchema>;

export interface ExportPage {
  exportedAt: number;
  sections: Record<string, unknown>;
  next: ExportCursor;
}

export interface DataExport extends Record<string, unknown> {
  exportedAt: number;
}

export async function collectExport(
  readPage: (after: ExportCursor) => Promise<ExportPage>,
): Promise<DataExport> {
  const first = await readPage([]);
  const later: ExportPage[] = [];
  for (let page = first; page.next.length > 0; later.push(page)) page = await readPage(page.next);

  const whole = mapValues(first.sections, (content, heading) =>
    Array.isArray(content)
      ? content.concat(later.flatMap(({ sections }) => sections[heading] ?? []))
      : content,
  );
  const messages = sortBy(whole.messages as Message[], ['sentAt']);
  return { exportedAt: first.exportedAt, ...whole, messages };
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
