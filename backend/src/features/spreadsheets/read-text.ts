import { isUtf8 } from 'node:buffer';
import { unguardFormula } from '@chapter/domain/spreadsheets/cells';
import { bestTable } from '@chapter/domain/spreadsheets/layout';
import {
  MAX_COLUMNS,
  MAX_ROWS,
  SAMPLE_ROWS,
  tableRow,
  tooManyColumns,
  tooManyRows,
  unreadable,
  type Table,
} from '@chapter/domain/spreadsheets/table';
import { isTypedByHand, withoutNumbering } from '@chapter/domain/spreadsheets/typed-lines';
import Papa from 'papaparse';

/** Excel's own limit. Empty rows don't count toward ours, but each takes time to pass. */
const LAST_ROW = 1_048_576;
const SAMPLE_BYTES = 64 * 1024;

// Tabs first: they win a tie, and a pasted cell often holds a comma.
const DELIMITERS = ['\t', ',', ';', '|'];

/** Nearly every file is UTF-8, and needs none of the tables that other encodings load. */
async function decode(bytes: Buffer): Promise<string> {
  // UTF-16 passes for UTF-8 with a NUL after each letter.
  if (isUtf8(bytes) && !bytes.includes(0)) return new TextDecoder().decode(bytes);
  return (await import('./other-encodings')).decodeOther(bytes);
}

interface Parsed {
  table: Table;
  /** The first row whose quotes don't pair up. */
  brokenRow?: number;
}

/** Stops after `limit` rows that hold something. */
function parse(text: string, config: Papa.ParseConfig<string[]>, limit: number): Parsed {
  const parsed: Parsed = { table: [] };
  let number = 0;
  Papa.parse<string[]>(text, {
    ...config,
    newline: '\n',
    step({ data, errors }, parser) {
      const row = tableRow(++number, data);
      if (number > LAST_ROW) throw tooManyRows();
      if (errors.length > 0) parsed.brokenRow ??= number;
      if (row) parsed.table.push({ number, cells: row.cells.map(unguardFormula) });
      if (parsed.table.length >= limit) parser.abort();
    },
  });
  return parsed;
}

/** The rows of a CSV or TSV file, of pasted cells, or of lines that someone typed. */
export async function readText(bytes: Buffer): Promise<Table> {
  const text = withoutNumbering((await decode(bytes)).replace(/\r+\n?/g, '\n'));
  if (text.includes('\0')) {
    throw unreadable(
      'That file is not a spreadsheet that can be read. Save it as CSV UTF-8 or XLSX',
    );
  }
  // Titles and decimal commas mislead a count of separators, so the split that finds people wins.
  const start = text.slice(0, SAMPLE_BYTES);
  const splits = DELIMITERS.filter((delimiter) => start.includes(delimiter)).map((delimiter) => ({
    config: { delimiter },
    table: parse(start, { delimiter }, SAMPLE_ROWS).table,
  }));
  const best = splits[bestTable(splits.map(({ table }) => table))];

  // A NUL never occurs, so each line is one cell.
  const unsplit = { delimiter: '\0', fastMode: true };
  const isLines =
    best?.config.delimiter === ',' &&
    isTypedByHand(best.table, parse(start, unsplit, SAMPLE_ROWS).table);

  const limit = MAX_ROWS + SAMPLE_ROWS + 1;
  const { table, brokenRow } = parse(
    text,
    isLines ? unsplit : (best?.config ?? { delimiter: ',' }),
    limit,
  );
  if (table.length >= limit) throw tooManyRows();
  if (table.some(({ cells }) => cells.length > MAX_COLUMNS)) throw tooManyColumns();
  if (brokenRow) {
    throw unreadable(
      `Row ${brokenRow} has a quotation mark (") with no partner. Remove it and try again`,
    );
  }
  return table;
}
