import { issueResetCode } from '../features/identities/passwords';
import type { Settings } from '../settings';
import { withExistingDatabase } from './existing-database';

export async function resetPassword(
  { database, publicUrl, port }: Settings,
  email: string,
): Promise<string> {
  const code = await withExistingDatabase(database, (db) =>
    issueResetCode(db, new Date(), email.trim().toLowerCase()),
  );
  if (!code) throw new Error(`No account has the email ${email}`);
  const link = `${publicUrl ?? `http://localhost:${port}`}/app/reset-password?code=${code}`;
  return `Send this to ${email} only. It works once, within 24 hours:\n${link}`;
}
