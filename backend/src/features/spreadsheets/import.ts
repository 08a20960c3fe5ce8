import { randomUUID } from 'node:crypto';
import type { importPnms } from '@chapter/domain/spreadsheets/endpoints';
import { layoutOf } from '@chapter/domain/spreadsheets/layout';
import { planImport } from '@chapter/domain/spreadsheets/plan';
import { countOutcomes, describeColumns } from '@chapter/domain/spreadsheets/report';
import type { ImportReport, RowReport } from '@chapter/domain/spreadsheets/schema';
import type { TaskCall } from '../../http/handlers';
import type { Reader } from '../../store/reader';
import { expectAt } from './expected';
import { importedRows, recordRows } from './history';
import { readUpload } from './upload';

/** A repeat gets the first call's outcomes. The wording of each row is not stored, so it is rebuilt. */
async function replayedRows(store: Reader, importId: string, replanned: RowReport[]) {
  const lines = new Map(replanned.map((line) => [line.row, line]));
  return (await importedRows(store, importId)).map(({ row, outcome, pnmId }): RowReport => {
    const line = lines.get(row);
    const bare = {
      name: line?.name ?? '',
      reason: null,
      notes: line?.notes ?? [],
      conflicts: [],
      match: null,
      question: null,
    };
    return { ...(line?.outcome === outcome ? line : bare), row, outcome, pnmId };
  });
}

export async function importSpreadsheet(
  { request, query, actor, read, write }: TaskCall<typeof importPnms>,
  clock: () => Date,
): Promise<ImportReport> {
  const { bytes, fileName, options, clientId } = await readUpload(request);
  const { readSpreadsheet } = await import('./read-file');
  const { table, sheet, sheets } = await readSpreadsheet(bytes, options.sheet);
  const { pnmStages } = await read((store) => store.chapter());
  const layout = layoutOf(table, pnmStages, options);

  const plan = async (store: Reader, now = clock().toISOString()) => {
    const [chapter, pnms] = [await store.chapter(), await store.list('pnms', {}, 'createdAt')];
    const context = { chapter, pnms, memberId: actor.id, now, newId: randomUUID };
    return planImport(layout, context, options.choices);
  };

  const report = (id: string | null, rows: RowReport[]): ImportReport => ({
    id,
    ...countOutcomes(rows),
    rows,
    columns: describeColumns(layout),
    headerRow: layout.headerRow,
    titleRows: layout.titleRows,
    sheets,
    sheet,
  });

  if (query.preview) {
    const { rows, people } = await read(plan);
    const stored = new Set<string | null | undefined>(people.map(({ before }) => before?.id));
    return report(
      null,
      rows.map((row) => (stored.has(row.pnmId) ? row : { ...row, pnmId: null })),
    );
  }

  // The write path looks for a clientId in the query, having no multipart body to look in.
  if (clientId !== undefined) Object.assign(request.query as object, { clientId });

  let applied: RowReport[] | undefined;
  return write({
    // Planned under the chapter's lock, so that two people importing one file create nobody twice.
    async apply({ tx }) {
      const planned = await plan(tx, tx.now);
      const id = randomUUID();
      applied = planned.rows;
      await tx.save(
        'pnms',
        planned.people.flatMap(({ pnm, before }) => (pnm === before ? [] : pnm)),
      );
      await tx.save('imports', [
        {
          id,
          fileName,
          byMemberId: actor.id,
          at: tx.now,
          undoneAt: null,
          ...countOutcomes(applied),
        },
      ]);
      await recordRows(tx, id, planned);
      if (options.eventId) await expectAt(tx, id, options.eventId);
      return id;
    },
    answer: async (store, id) =>
      report(id, applied ?? (await replayedRows(store, id, (await plan(store)).rows))),
  });
}
