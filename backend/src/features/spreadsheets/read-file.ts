import { invalid } from '@chapter/domain/api/refusal';
import { bestTable } from '@chapter/domain/spreadsheets/layout';
import { unreadable, type Table } from '@chapter/domain/spreadsheets/table';
import { isZip, refuseForeignFile } from './formats';
import { readText } from './read-text';

export interface OpenedFile {
  table: Table;
  sheets: string[];
  sheet: number;
}

/** Reads a file by what it holds and not by its name. Of a workbook, the tab that lists people. */
export async function readSpreadsheet(bytes: Buffer, chosenSheet?: number): Promise<OpenedFile> {
  refuseForeignFile(bytes);
  const tabs = isZip(bytes) ? await (await import('./read-workbook')).readWorkbook(bytes) : null;
  const tables = tabs?.map(({ table }) => table) ?? [await readText(bytes)];
  if (tables.every((table) => table.length === 0)) throw unreadable('That file is empty');
  const sheet = chosenSheet ?? bestTable(tables);
  const table = tables[sheet];
  if (!table) throw invalid('sheet', 'That file has no such tab');
  return { table, sheet, sheets: tabs?.map(({ name }) => name) ?? [] };
}
