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

function workbookCell(value: ExportCell, isHeader: boolean): Cell {
  if (typeof value !== 'string') return value;
  return {
    // XLSX reads "_x0041_" as "A" unless its underscore is escaped, which the writer leaves undone.
    value: value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'),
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
