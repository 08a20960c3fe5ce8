import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { importPnms } from '@chapter/domain/spreadsheets/endpoints';
import { layoutOf } from '@chapter/domain/spreadsheets/layout';
import { planImport } from '@chapter/domain/spreadsheets/plan';
import { countOutcomes, describeColumns } from '@chapter/domain/spreadsheets/report';
import type { ImportReport, RowReport } from '@chapter/domain/spreadsheets/schema';
import type { TaskCall } from '../../http/handlers';
import { paced } from '../../paced';
import type { Services } from '../../services';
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
  { clock, listings }: Services,
): Promise<ImportReport> {
  const { bytes, fileName, options, clientId } = await readUpload(request);
  const { readSpreadsheet } = await import('./read-file');
  const { table, sheet, sheets } = await readSpreadsheet(bytes, options.sheet);
  const readChapter = async (store: Reader) => ({
    chapter: await store.chapter(),
    pnms: await listings.read(store, 'pnms'),
  });
  const seen = await read(readChapter);
  const layout = layoutOf(table, seen.chapter.pnmStages, options);
  const planFor = (stored: typeof seen) => {
    const context = {
      memberId: actor.id,
      now: clock().toISOString(),
      newId: randomUUID,
      ...stored,
    };
    return paced(planImport(layout, context, options.choices));
  };
  const early = await planFor(seen);

  /** Checked under the chapter's lock, so that two people importing one file create nobody twice. */
  async function currentPlan(store: Reader) {
    const current = await readChapter(store);
    const basis = ({ chapter, pnms }: typeof seen) => [chapter, pnms.filter(early.dependsOn)];
    return isDeepStrictEqual(basis(current), basis(seen)) ? early : planFor(current);
  }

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
    const { rows, people } = early;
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
    async apply({ tx }) {
      const planned = await currentPlan(tx);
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
      report(id, applied ?? (await replayedRows(store, id, (await currentPlan(store)).rows))),
  });
}
