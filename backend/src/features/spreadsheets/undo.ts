import { conflict } from '@chapter/domain/api/refusal';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { codecs } from '../../db/codec';
import type { Writer } from '../../store/writer';
import { removePnms } from '../pnms/queries';
import { fingerprintOf, importedRows } from './history';

const REFERENCES = ['pnmId', 'pnmIds', 'mentionPnmId'];

/** Those whom any other row is about: a note, a check-in, a task, a vote, a move, a message. */
async function workedOn(tx: Writer): Promise<Set<string>> {
  const ids = new Set<string>();
  const { table, ref } = tx.db.dynamic;
  const inUse = await tx.db
    .selectFrom('changes')
    .select('collection')
    .distinct()
    .where('chapterId', '=', tx.chapterId)
    .execute();
  for (const { collection: name } of inUse) {
    for (const column of codecs[name].columns.filter((field) => REFERENCES.includes(field))) {
      const rows = await tx.db
        .selectFrom(table(name).as('row'))
        .select((query) => query.cast<string | null>(ref(column), 'text').as('value'))
        .distinct()
        .where('row.chapterId', '=', tx.chapterId)
        .execute();
      for (const { value } of rows) {
        const named: string[] = column === 'pnmIds' ? JSON.parse(value ?? '[]') : [value];
        for (const id of named) ids.add(id);
      }
    }
  }
  return ids;
}

/** Removes those an import created and restores those it changed, unless touched since. */
export async function undo(tx: Writer, importId: string) {
  const past = await tx.get('imports', importId);
  if (past.undoneAt) throw conflict('already_undone', 'That import has already been undone');

  const rows = (await importedRows(tx, importId)).filter(({ fingerprint }) => fingerprint);
  const pnms = await tx.list('pnms', { id: rows.flatMap(({ pnmId }) => pnmId ?? []) });
  const byId = new Map<string | null, Pnm>(pnms.map((pnm) => [pnm.id, pnm]));
  const inUse = await workedOn(tx);

  const [removed, kept, restored] = [[] as string[], new Set<string>(), [] as Pnm[]];
  for (const { pnmId, fingerprint, overwritten } of rows) {
    const pnm = byId.get(pnmId);
    if (!pnm) continue;
    if (fingerprintOf(pnm) !== fingerprint) kept.add(pnm.id);
    else if (overwritten) restored.push({ ...pnm, ...JSON.parse(overwritten), updatedAt: tx.now });
    else if (inUse.has(pnm.id)) kept.add(pnm.id);
    else removed.push(pnm.id);
  }

  await tx.save('pnms', restored);
  await removePnms(tx, removed);
  await tx.save('imports', [{ ...past, undoneAt: tx.now }]);
  return { removed: removed.length, restored: restored.length, keptIds: [...kept] };
}
