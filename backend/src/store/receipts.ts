import { conflict } from '@chapter/domain/api/refusal';
import { inserter } from '../db/insert';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Writer } from './writer';

export interface ReceiptKey {
  /** The user's id, or whatever stands for a caller who has no account. */
  owner: string;
  clientId: string;
  operation: string;
}

const addReceipts = inserter('receipts', ['owner', 'clientId', 'chapterId', 'operation', 'result']);

export async function findReceipt(db: Db, key: ReceiptKey) {
  const [receipt] = await prepared(
    db,
    'find receipt',
    [key.owner, key.clientId],
    ([owner, clientId]) =>
      db
        .selectFrom('receipts')
        .selectAll()
        .where('owner', '=', owner)
        .where('clientId', '=', clientId),
  );
  return receipt;
}

/** Applies a write once for its key. A repeat gets the first result, which holds ids and no data. */
export async function once<Result>(
  tx: Writer,
  key: ReceiptKey,
  apply: () => Promise<Result>,
): Promise<Result> {
  const earlier = await findReceipt(tx.db, key);
  if (earlier) {
    if (earlier.operation !== key.operation || earlier.chapterId !== tx.chapterId) {
      throw conflict('client_id_reused', 'That clientId was already used for a different request');
    }
    return JSON.parse(earlier.result) as Result;
  }
  const result = await apply();
  await addReceipts(tx.db, [key], {
    chapterId: tx.chapterId,
    result: JSON.stringify(result ?? null),
  });
  return result;
}
