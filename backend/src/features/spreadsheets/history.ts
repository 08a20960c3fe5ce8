import { createHash } from 'node:crypto';
import { chunked } from '@chapter/domain/common/lists';
import type { Pnm } from '@chapter/domain/pnms/schema';
import type { ImportPlan } from '@chapter/domain/spreadsheets/plan';
import type { Outcome } from '@chapter/domain/spreadsheets/schema';
import { overwritten, profileState } from '@chapter/domain/spreadsheets/undo';
import { inserter } from '../../db/insert';
import type { Reactions } from '../../store/reactions';
import type { Reader } from '../../store/reader';
import { ROWS_PER_STATEMENT, type Writer } from '../../store/writer';

/** What became of one row. The row that first names a changed PNM holds what an undo needs. */
export interface ImportedRow {
  chapterId: string;
  importId: string;
  row: number;
  outcome: Outcome;
  pnmId: string | null;
  /** Of the profile as the import left it. Null where the import changed nothing. */
  fingerprint: string | null;
  /** JSON of the earlier values. Null where the import created the PNM. */
  overwritten: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    importedRows: ImportedRow;
  }
}

export const fingerprintOf = (pnm: Pnm): string =>
  createHash('sha256').update(profileState(pnm)).digest('base64url');

const addRows = inserter('importedRows', [
  'chapterId',
  'importId',
  'row',
  'outcome',
  'pnmId',
  'fingerprint',
  'overwritten',
]);

export async function recordRows(tx: Writer, importId: string, plan: ImportPlan): Promise<void> {
  const changedAt = new Map(
    plan.people.filter(({ pnm, before }) => pnm !== before).map((person) => [person.row, person]),
  );
  const rows = plan.rows.map(({ row, outcome, pnmId }): ImportedRow => {
    const { pnm, before } = changedAt.get(row) ?? {};
    return {
      chapterId: tx.chapterId,
      importId,
      row,
      outcome,
      pnmId,
      fingerprint: pnm ? fingerprintOf(pnm) : null,
      overwritten: pnm && before ? JSON.stringify(overwritten(before, pnm)) : null,
    };
  });
  await addRows(tx.db, rows);
}

export const importedRows = (store: Reader, importId: string): Promise<ImportedRow[]> =>
  store.db
    .selectFrom('importedRows')
    .selectAll()
    .where('chapterId', '=', store.chapterId)
    .where('importId', '=', importId)
    .orderBy('row')
    .execute();

async function repoint(tx: Writer, fromIds: readonly string[], change: Partial<ImportedRow>) {
  for (const ids of chunked(fromIds, ROWS_PER_STATEMENT)) {
    await tx.db
      .updateTable('importedRows')
      .set({ ...change, overwritten: null })
      .where('chapterId', '=', tx.chapterId)
      .where('pnmId', 'in', ids)
      .execute();
  }
}

export const reactions: Reactions = {
  pnmsRemoved: (tx, { pnmIds }) => repoint(tx, pnmIds, { pnmId: null, fingerprint: null }),
  // The survivor has a new former id and so a new fingerprint, which keeps an undo off them.
  pnmMerged: (tx, { fromId, toId }) => repoint(tx, [fromId], { pnmId: toId }),
};
