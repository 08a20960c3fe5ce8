import { signIn } from '@chapter/domain/accounts/endpoints';
import { Refusal } from '@chapter/domain/api/refusal';
import type { SeenCall } from './seeded-client';

export const FIXED_TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

/** An `answer` for screen tests: it signs in anyone whose password is not "bad". */
export function signInStandIn({ path, body }: SeenCall): unknown {
  if (path !== signIn.path) return undefined;
  return (body as { password: string }).password === 'bad'
    ? new Refusal(401, 'wrong_credentials', 'That email and password do not match')
    : FIXED_TOKENS;
}
