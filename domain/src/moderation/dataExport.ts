import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod/v3';
import type { Message } from '../chat';
import { idSchema, istanbulDay } from '../kernel';

/** Rows of each list in one reply. */
export const EXPORT_PAGE_SIZE = 500;
export const EXPORT_PHOTOS_PER_PAGE = 4;
const PHOTOS = 'chatPhotos';
const TIME_FIELD = /^at$|(At|Until)$/;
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

type ReadPage = (after: ExportCursor) => Promise<ExportPage>;
type Append = (text: string) => void;

async function readOn(readPage: ReadPage, from: ExportCursor, take: (page: ExportPage) => void) {
  for (let after = from; after.length > 0;) {
    const page = await readPage(after);
    take(page);
    after = page.next;
  }
}

function joinPages(first: ExportPage, later: ExportPage[]) {
  const whole = mapValues(omit(first.sections, [PHOTOS]), (content, heading) =>
    Array.isArray(content)
      ? content.concat(later.flatMap(({ sections }) => sections[heading] ?? []))
      : content,
  );
  const messages = sortBy(whole.messages as Message[], ['sentAt']);
  return { exportedAt: first.exportedAt, ...whole, messages };
}

const withDates = (key: string, value: unknown) =>
  TIME_FIELD.test(key) && typeof value === 'number' ? new Date(value).toISOString() : value;

async function writeExport(readPage: ReadPage, append: Append) {
  const first = await readPage([]);
  const [morePhotos, moreRows] = partition(first.next, ({ heading }) => heading === PHOTOS);
  const later: ExportPage[] = [];
  await readOn(readPage, moreRows, (page) => later.push(page));
  const text = JSON.stringify({ ...joinPages(first, later), [PHOTOS]: [] }, withDates, 2);

  // Photos would not fit a phone's memory together, so each goes straight into the last list.
  const listEnd = text.lastIndexOf(']');
  let comma = '';
  function appendPhotos({ sections }: ExportPage) {
    for (const photo of sections[PHOTOS] as unknown[]) {
      append(`${comma}\n    ${JSON.stringify(photo)}`);
      comma = ',';
    }
  }
  append(text.slice(0, listEnd));
  appendPhotos(first);
  await readOn(readPage, morePhotos, appendPhotos);
  append(text.slice(listEnd));
}

/** The export as a file that a person can read, with dates in place of epoch milliseconds. */
export const exportFileOf = (readPage: ReadPage, now: number) => ({
  name: `bahane-${istanbulDay(now)}.json`,
  mimeType: 'application/json',
  write: (append: Append) => writeExport(readPage, append),
});
