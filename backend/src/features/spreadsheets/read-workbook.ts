import { Refusal } from '@chapter/domain/api/refusal';
import {
  MAX_BYTES,
  tableRow,
  tooManyBytes,
  tooManyCells,
  unreadable,
  type Table,
} from '@chapter/domain/spreadsheets/table';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { refuseForeignZip } from './formats';
import { unzipXml } from './unzip';

export interface Sheet {
  name: string;
  table: Table;
}

const MAX_TABS = 50;
const MAX_SPANNED_CELLS = 3_000_000;

const ROW_OR_CELL = /<(?:[\w.-]+:)?(row|c)\s[^<>]*>/g;
const ADDRESS = /[\s:]r\s*=\s*["']([A-Z]*)([^"']*)/g;
const TAB = /<(?:[\w.-]+:)?sheet\s/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills every gap, so one stray cell in a far corner would cost gigabytes. */
function spannedCells(xml: string): number {
  let [rows, columns, lastRow] = [0, 0, 0];
  for (const [tag, kind] of xml.matchAll(ROW_OR_CELL)) {
    for (const [, letters = '', row] of tag.matchAll(ADDRESS)) {
      lastRow = Math.max(lastRow, Number(row));
      if (kind !== 'c' || tag.endsWith('/>')) continue;
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
  }
  return rows * columns + lastRow;
}

function refuseSprawl(parts: Map<string, Buffer>): void {
  const tabs = String(parts.get('xl/workbook.xml')).match(TAB)?.length ?? 0;
  if (tabs > MAX_TABS) {
    throw unreadable(`That workbook has over ${MAX_TABS} tabs. Save the tab of PNMs on its own`);
  }
  const cells = [...parts.values()].reduce((sum, part) => sum + spannedCells(String(part)), 0);
  if (Number.isNaN(cells) || cells > MAX_SPANNED_CELLS) throw tooManyCells();
}

function cellText(value: unknown): string {
  // A date has no zone, and the reader gives it as UTC.
  if (value instanceof Date)
    return value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
  // Excel shows 15 digits; the rest are the noise of a formula, as in 3.4000000000000004.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return typeof value === 'string' ? value : '';
}

const textLength = (sheets: Sheet[]) =>
  sheets
    .flatMap(({ table }) => table.flatMap(({ cells }) => cells))
    .reduce((sum, cell) => sum + cell.length, 0);

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const { names, parts } = unzipXml(bytes);
    refuseForeignZip(names);
    refuseSprawl(parts);
    // The reader gets only the parts that were measured.
    const measured = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
    const sheets = (await readXlsxFile(measured)).map(({ sheet, data }) => ({
      name: sheet,
      table: data.flatMap((cells, index) => tableRow(index + 1, cells.map(cellText)) ?? []),
    }));
    // Many cells can point at one long string, so the text can be far larger than its XML.
    if (textLength(sheets) > MAX_BYTES) throw tooManyBytes();
    return sheets;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('That workbook is damaged. Open it, save it again as XLSX or CSV, and retry');
  }
}
