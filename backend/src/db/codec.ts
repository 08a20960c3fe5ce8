import {
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type Rows,
} from '@chapter/domain/sync/collections';
import * as z from 'zod';

export type Cells = Record<string, unknown>;

/** Lists and objects are stored as JSON text, and booleans as 0 or 1. */
export function toCell(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value) && value.length === 0) return '[]';
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Turns a collection's table cells back into rows, going by its schema. */
interface Codec<Row> {
  columns: string[];
  decode(cells: Cells): Row;
}

/** Most lists in a row are empty, and the parser is slow to start. */
const fromJson = (text: string): unknown => (text === '[]' ? [] : JSON.parse(text));

const kindOf = (field: z.core.$ZodType): string =>
  field instanceof z.ZodNullable ? kindOf(field.unwrap()) : field._zod.def.type;

function codecFor({ shape }: z.ZodObject): Codec<Cells> {
  const columns = Object.keys(shape);
  const ofKind = (...kinds: string[]) =>
    columns.filter((column) => kinds.includes(kindOf(shape[column])));
  const [json, booleans] = [ofKind('array', 'object', 'record'), ofKind('boolean')];
  return {
    columns,
    decode(cells) {
      for (const column of json) cells[column] &&= fromJson(String(cells[column]));
      for (const column of booleans)
        if (cells[column] !== null) cells[column] = Boolean(cells[column]);
      return cells;
    },
  };
}

export const codecs = Object.fromEntries(
  COLLECTION_NAMES.map((name) => [name, codecFor(collections[name].row)]),
) as {
  [Name in CollectionName]: Codec<Rows[Name]>;
};
