import type { Chapter } from '@chapter/domain/chapters/schema';
import type { Writer } from '../../store/writer';
import { unusedInviteCode } from './invite-codes';

export async function changeChapter(tx: Writer, fields: Partial<Chapter>): Promise<string> {
  await tx.update('chapters', {}, (chapter) => ({ ...chapter, ...fields }));
  return tx.chapterId;
}

export const replaceInviteCode = async (tx: Writer): Promise<string> =>
  changeChapter(tx, { inviteCode: await unusedInviteCode(tx.db) });

/** Every row of a chapter but its receipts hangs on its head. */
export async function removeChapter(tx: Writer): Promise<string> {
  await tx.db.deleteFrom('receipts').where('chapterId', '=', tx.chapterId).execute();
  await tx.db.deleteFrom('heads').where('chapterId', '=', tx.chapterId).execute();
  return tx.chapterId;
}
