import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { searchWordsOf } from '@bahane/domain';
import { CsvError, parse, type Options } from 'csv-parse';
import { mapValues, noop, sumBy } from 'es-toolkit';
import { OperatorError } from '../project';
import { RowRefusal, type TableShape } from './importer';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 30;
const MAX_ROW_LENGTH = 1_000_000;

export interface TableRow<Column extends string> {
  line: number;
  /** Null for a row that is not the importer's business. */
  cells: Record<Column, string> | RowRefusal | null;
}

async function* recordsOf(file: string, options: Options) {
  const parser = parse({
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_LENGTH,
    ...options,
  });
  const records: AsyncIterable<string[]> = pipeline(createReadStream(file), parser, noop);
  let line = 1;
  for await (const record of records) {
    yield { line, values: record.map((value) => value.trim()) };
    line += 1 + sumBy(record, (value) => value.match(/\r\n|\n|\r/g)?.length ?? 0);
  }
}

const plain = (heading: string) => searchWordsOf(heading).join('');

async function findHeader<Column extends string>(file: string, shape: TableShape<Column>) {
  for (const delimiter of SEPARATORS) {
    // Headings lose their quotes anyway, and a stray quote in a title cannot hide them this way.
    for await (const { line, values } of recordsOf(file, { delimiter, quote: false })) {
      if (line > MAX_HEADER_LINE) break;
      const found = values.map(plain);
      const places = mapValues(shape.headings, (headings) =>
        headings.map((heading) => found.indexOf(plain(heading))).filter((place) => place >= 0),
      );
      if (shape.required.every((column) => places[column].length > 0)) {
        return { line, delimiter, found, places };
      }
    }
  }
  const wanted = shape.required.map((column) => `"${shape.headings[column][0] ?? column}"`);
  throw new OperatorError(
    `No header in the first ${MAX_HEADER_LINE} lines. The file must be saved as "CSV UTF-8" and have the columns ${wanted.join(', ')}.`,
  );
}

function faultOf(values: string[], width: number): RowRefusal | undefined {
  if (values.slice(width).some(Boolean)) {
    return new RowRefusal('it has more cells than the header; quote text that holds the separator');
  }
  if (values.some((value) => value.includes('\ufffd'))) {
    return new RowRefusal('its text is not UTF-8; save the file as "CSV UTF-8"');
  }
  return undefined;
}

/** Streams the rows under a CSV file's header, wherever that is and whatever separates it. */
export async function* readTable<Column extends string>(
  file: string,
  shape: TableShape<Column>,
): AsyncGenerator<TableRow<Column>> {
  const { delimiter, found, places, ...header } = await findHeader(file, shape);
  const isUnquoted =
    shape.unquotedIf && delimiter === '\t' && found.includes(plain(shape.unquotedIf));
  const { heading = '', value: wanted } = shape.onlyRowsWith ?? {};
  const filterPlace = wanted ? found.indexOf(plain(heading)) : -1;
  const isSkipped = (values: string[]) =>
    filterPlace >= 0 && !wanted?.test(values[filterPlace] ?? '');
  const repeatsHeader = (values: string[]) =>
    values.every((value, at) => plain(value) === found[at]);
  try {
    for await (const { line, values } of recordsOf(file, { delimiter, quote: !isUnquoted })) {
      if (line <= header.line || !values.some(Boolean) || repeatsHeader(values)) continue;
      const cells = mapValues(
        places,
        (own) => own.map((place) => values[place]).find(Boolean) ?? '',
      );
      yield { line, cells: isSkipped(values) ? null : (faultOf(values, found.length) ?? cells) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw new OperatorError(`Stopped at row ${row}: a quote opens there and is never closed.`, {
      cause: error,
    });
  }
}
