import type { RatingsByPnm } from '@chapter/domain/ranking/candidates';
import { sql } from 'kysely';
import type { Reader } from '../../store/reader';

/** Every rating in the chapter. They come packed in a row for each PNM, and are unpacked as read. */
export async function readRatings({ db, chapterId }: Reader): Promise<RatingsByPnm> {
  const rows = await db
    .selectFrom('notes')
    .select([
      'pnmId',
      sql<string>`string_agg(cast(rating as text) || "authorId", ' ')`.as('packed'),
    ])
    .where('chapterId', '=', chapterId)
    .where('rating', 'is not', null)
    .groupBy('pnmId')
    .execute();
  const unpack = (rating: string) => ({ stars: Number(rating[0]), raterId: rating.slice(1) });
  return {
    *[Symbol.iterator]() {
      for (const { pnmId, packed } of rows) yield [pnmId, packed.split(' ').map(unpack)];
    },
  };
}
