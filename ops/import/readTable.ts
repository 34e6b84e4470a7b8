import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';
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
  try {
    for await (const record of records) {
      yield { line, values: record.map((value) => stripVTControlCharacters(value).trim()) };
      line += 1 + sumBy(record, (value) => value.match(/\r\n|\n|\r/g)?.length ?? 0);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw new OperatorError(
      `Stopped at row ${row}: a quote opens and is never closed, or the file is not CSV.`,
      { cause: error },
    );
  }
}

const plain = (heading: string) => searchWordsOf(heading).join('');

const placesIn = (header: string[], headings: readonly string[]) =>
  headings.map((heading) => header.indexOf(plain(heading))).filter((place) => place >= 0);

async function findHeader<Column extends string>(
  file: string,
  { headings, required, unquotedIf }: TableShape<Column>,
) {
  for (const delimiter of SEPARATORS) {
    // Under the wrong separator a quote could seem to run on for ever.
    for await (const { line, values } of recordsOf(file, { delimiter, quote: false })) {
      if (line > MAX_HEADER_LINE) break;
      const has = (names: readonly string[]) => placesIn(values.map(plain), names).length > 0;
      if (!required.every((column) => has(headings[column]))) continue;
      return { line, delimiter, quote: !(unquotedIf && delimiter === '\t' && has([unquotedIf])) };
    }
  }
  const wanted = required.map((column) => `"${headings[column][0] ?? column}"`);
  throw new OperatorError(
    `No header in the first ${MAX_HEADER_LINE} lines. The file must be saved as "CSV UTF-8" and have the columns ${wanted.join(', ')}.`,
  );
}

function cellReader<Column extends string>(
  header: string[],
  { headings, onlyRowsWith }: TableShape<Column>,
) {
  const places = mapValues(headings, (names) => placesIn(header, names));
  const filters = placesIn(header, onlyRowsWith ? [onlyRowsWith.heading] : []);

  return (values: string[]): TableRow<Column>['cells'] => {
    if (filters.some((place) => !onlyRowsWith?.value.test(values[place] ?? ''))) return null;
    if (values.slice(header.length).some(Boolean)) {
      return new RowRefusal(
        'it has more cells than the header; quote text that holds the separator',
      );
    }
    if (values.some((value) => value.includes('\ufffd'))) {
      return new RowRefusal('its text is not UTF-8; save the file as "CSV UTF-8"');
    }
    return mapValues(places, (own) => own.map((place) => values[place]).find(Boolean) ?? '');
  };
}

/** Streams the rows under a CSV file's header, wherever that is and whatever separates it. */
export async function* readTable<Column extends string>(
  file: string,
  shape: TableShape<Column>,
): AsyncGenerator<TableRow<Column>> {
  const { line: headerLine, ...dialect } = await findHeader(file, shape);
  let header: string[] = [];
  let readCells = cellReader(header, shape);
  for await (const { line, values } of recordsOf(file, dialect)) {
    if (line <= headerLine) {
      header = values.map(plain);
      readCells = cellReader(header, shape);
    }
    const isBlankOrHeader = values.every((value, at) => !value || plain(value) === header[at]);
    if (!isBlankOrHeader) yield { line, cells: readCells(values) };
  }
}
