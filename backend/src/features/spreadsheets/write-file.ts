import { guardFormula } from '@chapter/domain/spreadsheets/cells';
import type { ExportCell } from '@chapter/domain/spreadsheets/export';
import type { ExportFormat } from '@chapter/domain/spreadsheets/schema';
import Papa from 'papaparse';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

// Without the mark, Excel reads UTF-8 as the local code page and garbles accents.
const BYTE_ORDER_MARK = '\ufeff';

function writeCsv(rows: ExportCell[][]): Buffer {
  const guarded = rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? guardFormula(cell) : cell)),
  );
  // Where Excel splits on semicolons or tabs, an unquoted one would start a new, unguarded cell.
  const quotes = (cell: unknown) => /[;\t]/.test(String(cell));
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(guarded, { quotes })}\r\n`);
}

const asEscape = (character: string) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

/**
 * XLSX reads "_x0041_" as "A", and the writer doesn't escape it. The writer also keys its strings
 * on a plain object, so a cell that says "constructor" would corrupt the file.
 */
const escaped = (text: string) =>
  text in Object.prototype
    ? text.replace(/./, asEscape)
    : text.replace(/_(?=x[\da-f]{4}_)/gi, asEscape);

function workbookCell(value: ExportCell, isHeader: boolean): Cell {
  if (typeof value !== 'string') return value;
  return {
    value: escaped(value),
    type: String,
    format: '@',
    ...(isHeader && { fontWeight: 'bold' }),
  };
}

function writeWorkbook(rows: ExportCell[][]): Promise<Buffer> {
  const cells = rows.map((row, index) => row.map((value) => workbookCell(value, index === 0)));
  const columns = rows[0]?.map(() => ({ width: 20 }));
  return writeXlsxFile(cells, { sheet: 'PNMs', stickyRowsCount: 1, columns }).toBuffer();
}

export const writeSpreadsheet = async (
  rows: ExportCell[][],
  format: ExportFormat,
): Promise<Buffer> => (format === 'csv' ? writeCsv(rows) : writeWorkbook(rows));
