import { randomUUID } from 'node:crypto';
import { notFound } from '@chapter/domain/api/refusal';
import { chunked } from '@chapter/domain/common/lists';
import { photoIdOf, photoUrlOf, type PhotoSize } from '@chapter/domain/photos/photo';
import type { Pnm } from '@chapter/domain/pnms/schema';
import type { Reader } from '../../store/reader';
import type { Happenings } from '../../store/reactions';
import { ROWS_PER_STATEMENT, type Writer } from '../../store/writer';
import type { Encoded } from './encode';

declare module '../../db/tables' {
  interface Tables {
    photos: Encoded & { chapterId: string; id: string; pnmId: string };
  }
}

export async function readPhoto(store: Reader, id: string, size: PhotoSize): Promise<Buffer> {
  const photo = await store.db
    .selectFrom('photos')
    .select(size)
    .where('chapterId', '=', store.chapterId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!photo) throw notFound('photo');
  return photo[size];
}

export async function deletePhotos(tx: Writer, pnmIds: readonly string[]): Promise<void> {
  for (const ids of chunked(pnmIds, ROWS_PER_STATEMENT)) {
    await tx.db
      .deleteFrom('photos')
      .where('chapterId', '=', tx.chapterId)
      .where('pnmId', 'in', ids)
      .execute();
  }
}

/** Null leaves the PNM with no photo. */
export async function replacePhoto(tx: Writer, pnm: Pnm, photo: Encoded | null): Promise<void> {
  await deletePhotos(tx, [pnm.id]);
  const id = randomUUID();
  if (photo) {
    await tx.db
      .insertInto('photos')
      .values({ ...photo, chapterId: tx.chapterId, id, pnmId: pnm.id })
      .execute();
  }
  await tx.save('pnms', [{ ...pnm, photoUrl: photo && photoUrlOf(id), updatedAt: tx.now }]);
}

/** The survivor's row already names the photo that stays, which may be either one's. */
export async function mergePhotos(tx: Writer, { fromId, toId }: Happenings['pnmMerged']) {
  const { photoUrl } = await tx.get('pnms', toId);
  if (!photoUrl) return;
  const id = photoIdOf(photoUrl);
  await tx.db
    .deleteFrom('photos')
    .where('chapterId', '=', tx.chapterId)
    .where('pnmId', 'in', [fromId, toId])
    .where('id', '!=', id)
    .execute();
  await tx.db
    .updateTable('photos')
    .set({ pnmId: toId })
    .where('chapterId', '=', tx.chapterId)
    .where('id', '=', id)
    .execute();
}
