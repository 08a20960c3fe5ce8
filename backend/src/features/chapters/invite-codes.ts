import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_LENGTH } from '@chapter/domain/chapters/invite-code';
import type { Db } from '../../db/tables';

export async function chapterIdFor(db: Db, inviteCode: string): Promise<string | undefined> {
  return (
    await db
      .selectFrom('chapters')
      .select('id')
      .where('inviteCode', '=', inviteCode)
      .executeTakeFirst()
  )?.id;
}

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
  return (await chapterIdFor(db, code)) ? unusedInviteCode(db) : code;
}
