import { randomUUID } from 'node:crypto';
import { notFound } from '@chapter/domain/api/refusal';
import { uniqueBy } from '@chapter/domain/common/lists';
import { editedPnm } from '@chapter/domain/pnms/edit';
import type { Pnm, PnmEdit } from '@chapter/domain/pnms/schema';
import type { Reader } from '../../store/reader';
import type { Writer } from '../../store/writer';
import { requireMembers } from '../members/queries';

/** The PNM that each id now stands for: an id that was merged away leads to the survivor. */
async function resolvePnms(store: Reader, ids: readonly string[]): Promise<Map<string, Pnm>> {
  const found = new Map((await store.list('pnms', { id: ids })).map((pnm) => [pnm.id, pnm]));
  if (ids.every((id) => found.has(id))) return found;

  const survivors = await store.db
    .selectFrom('pnms')
    .select('id')
    .where('chapterId', '=', store.chapterId)
    .where('formerIds', '!=', '[]')
    .execute();
  for (const pnm of await store.list('pnms', { id: survivors.map(({ id }) => id) })) {
    for (const formerId of pnm.formerIds) found.set(formerId, pnm);
  }
  return found;
}

export async function findPnm(store: Reader, id: string): Promise<Pnm | undefined> {
  return (await resolvePnms(store, [id])).get(id);
}

/** Follows merges, and refuses with 404 if any is missing. Use it for ids that a caller sent. */
export async function requirePnms(store: Reader, ids: readonly string[]): Promise<Pnm[]> {
  const found = await resolvePnms(store, ids);
  return uniqueBy(
    ids.map((id) => found.get(id) ?? missing()),
    ({ id }) => id,
  );
}

export async function requirePnm(store: Reader, id: string): Promise<Pnm> {
  return (await findPnm(store, id)) ?? missing();
}

function missing(): never {
  throw notFound('PNM');
}

/** Applies an edit to each PNM, and logs those that change stage. */
export async function applyPnmEdits(
  tx: Writer,
  edits: readonly { pnm: Pnm; edit: PnmEdit }[],
): Promise<void> {
  await requireMembers(tx, [...new Set(edits.flatMap(({ edit }) => edit.pointPersonId ?? []))]);
  const chapter = await tx.chapter();
  await tx.save(
    'pnms',
    edits.map(({ pnm, edit }) => editedPnm(pnm, edit, chapter, tx.now)),
  );
  await tx.save(
    'stageChanges',
    edits.flatMap(({ pnm, edit: { stage = pnm.stage } }) =>
      stage === pnm.stage
        ? []
        : {
            id: randomUUID(),
            pnmId: pnm.id,
            fromStage: pnm.stage,
            toStage: stage,
            byMemberId: tx.viewer?.id ?? null,
            at: tx.now,
          },
    ),
  );
}

export async function removePnms(tx: Writer, pnmIds: readonly string[]): Promise<void> {
  await tx.tell('pnmsRemoved', { pnmIds });
  await tx.remove('pnms', { id: pnmIds });
}
