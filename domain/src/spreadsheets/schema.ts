import * as z from 'zod';
import { ref, tidyLine } from '../common/fields';
import { collection, EXECS } from '../sync/collection';
import { MAX_COLUMNS, MAX_ROWS } from './table';
import { TARGETS } from './targets';

export const OUTCOMES = ['created', 'updated', 'unchanged', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const counts = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  skipped: z.number(),
});
export type Counts = z.infer<typeof counts>;

/** An import that was carried out. */
export const pastImport = counts.extend({
  id: z.string(),
  fileName: z.string(),
  byMemberId: z.string(),
  at: z.string(),
  undoneAt: z.string().nullable(),
});
export type PastImport = z.infer<typeof pastImport>;

export const spreadsheetCollections = {
  imports: collection('import', pastImport, () => EXECS),
};

/** Answers to a question about a row, besides the key of one of its candidates. */
export const ADD_AS_NEW = 'new';
export const SKIP_ROW = 'skip';

const choice = z.object({
  row: z.int(),
  answer: z.string().max(64).optional(),
  /** The `field` of each conflict that the row's value should win. */
  take: z.array(z.string().max(400)).max(MAX_COLUMNS).optional(),
});
export type Choice = z.infer<typeof choice>;

const MAPPING_MESSAGE = `mapping must list, by column or by header, one of: ${TARGETS.join(', ')}`;
const target = z.enum(TARGETS, MAPPING_MESSAGE);

/** Each is a multipart field: an id as it is, and anything else as JSON. */
export const importOptions = z
  .object({
    mapping: z.union(
      [z.array(target).max(MAX_COLUMNS), z.record(z.string(), target)],
      MAPPING_MESSAGE,
    ),
    /** The tab of a workbook, counting from 0. */
    sheet: z.int().min(0),
    /** Null says that there is no header. */
    headerRow: z.int().min(1).nullable(),
    choices: z.array(choice).max(MAX_ROWS),
    /** The event whose expected list everyone in the file joins. */
    eventId: ref,
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptions>;

export const importedFileName = (name: string): string =>
  tidyLine(name).slice(0, 120) || 'Spreadsheet';

const conflict = z.object({
  field: z.string(),
  label: z.string(),
  stored: z.string(),
  incoming: z.string(),
  taken: z.boolean(),
});
export type Conflict = z.infer<typeof conflict>;

const question = z.object({
  text: z.string(),
  candidates: z.array(
    z.object({
      key: z.string(),
      name: z.string(),
      about: z.string(),
      /** Set when this person comes from an earlier row of the same file. */
      row: z.number().nullable(),
      reason: z.string(),
    }),
  ),
  canAdd: z.boolean(),
  /** The answer in force. While it is null the row is skipped. */
  answer: z.string().nullable(),
});
export type Question = z.infer<typeof question>;

const rowReport = z.object({
  row: z.number(),
  outcome: z.enum(OUTCOMES),
  /** Null for a skipped row, and in a preview for someone who is yet to be created. */
  pnmId: z.string().nullable(),
  name: z.string(),
  reason: z.string().nullable(),
  notes: z.array(z.string()),
  conflicts: z.array(conflict),
  /** Who the row plainly is. It can still be added as someone else, if it has a name. */
  match: z.object({ name: z.string(), about: z.string(), canAdd: z.boolean() }).nullable(),
  question: question.nullable(),
});
export type RowReport = z.infer<typeof rowReport>;

const column = z.object({ header: z.string(), target, examples: z.array(z.string()) });
export type Column = z.infer<typeof column>;

export const importReport = counts.extend({
  /** Null in a preview. */
  id: z.string().nullable(),
  rows: z.array(rowReport),
  columns: z.array(column),
  headerRow: z.number().nullable(),
  titleRows: z.array(z.number()),
  /** The names of a workbook's tabs, and which was read. */
  sheets: z.array(z.string()),
  sheet: z.number(),
});
export type ImportReport = z.infer<typeof importReport>;

export const undoReport = z.object({
  removed: z.number(),
  restored: z.number(),
  /** Those who were touched after the import, and so are left as they are. */
  kept: z.array(z.object({ pnmId: z.string(), name: z.string() })),
});
export type UndoReport = z.infer<typeof undoReport>;

export const exportFormat = z.enum(['csv', 'xlsx'], 'format must be csv or xlsx');
export type ExportFormat = z.infer<typeof exportFormat>;

export const MEDIA_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
