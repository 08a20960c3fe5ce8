import { digest, randomToken } from '../../auth/secrets';
import type { Db } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    oneTimeCodes: { codeHash: string; purpose: keyof Payloads; payload: string; expiresAt: string };
  }
}

interface Payloads {
  /** The `state` of a sign-in that is at the provider. */
  authorization: {
    providerId: string;
    returnTo: 'web' | 'phone';
    secretHash: string;
    verifier: string;
    nonce: string;
  };
  /** Carries the provider's verdict back to the device that asked. */
  handover: { secretHash: string } & ({ userId: string } | { refusal: string });
  /** Holds a digest of the password it replaces, so that any change of password voids it. */
  reset: { userId: string; replaces: string };
}

const LIFETIME_MINUTES = { authorization: 15, handover: 2, reset: 24 * 60 };

export async function issueCode<Purpose extends keyof Payloads>(
  db: Db,
  now: Date,
  purpose: Purpose,
  payload: Payloads[Purpose],
): Promise<string> {
  const code = randomToken();
  const expiresAt = new Date(now.getTime() + LIFETIME_MINUTES[purpose] * 60_000).toISOString();
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<', now.toISOString()).execute();
  await db
    .insertInto('oneTimeCodes')
    .values({ codeHash: digest(code), purpose, payload: JSON.stringify(payload), expiresAt })
    .execute();
  return code;
}

/** Undefined if the code is unknown, used or out of date. */
export async function redeemCode<Purpose extends keyof Payloads>(
  db: Db,
  now: Date,
  purpose: Purpose,
  code: string,
): Promise<Payloads[Purpose] | undefined> {
  const row = await db
    .deleteFrom('oneTimeCodes')
    .where('codeHash', '=', digest(code))
    .where('purpose', '=', purpose as keyof Payloads)
    .where('expiresAt', '>', now.toISOString())
    .returning('payload')
    .executeTakeFirst();
  return row && (JSON.parse(row.payload) as Payloads[Purpose]);
}
