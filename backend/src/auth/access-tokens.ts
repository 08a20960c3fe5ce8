import { createSecretKey } from 'node:crypto';
import { Refusal } from '@chapter/domain/api/refusal';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const LIFETIME_MS = 15 * 60_000;

export const signedOut = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in to continue');

/** An access token names a user and a session. It carries no role, which can change at any time. */
export interface AccessTokens {
  issue(userId: string, sessionId: string): Promise<string>;
  /** Refuses with 401 unless the token is ours and in date. */
  sessionOf(token: string | undefined): Promise<string>;
}

export function accessTokens(secret: string, clock: () => Date): AccessTokens {
  const key = createSecretKey(secret, 'base64url');
  // A signature check goes through the thread pool, where it would queue behind password hashes.
  const verified = new LRUCache<string, { sid: string; exp: number }>({ max: 10_000 });

  async function verify(token: string) {
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, key, {
      algorithms: ['HS256'],
      currentDate: clock(),
    }).catch(() => {
      throw signedOut();
    });
    verified.set(token, payload);
    return payload;
  }

  return {
    issue: (userId, sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(new Date(clock().getTime() + LIFETIME_MS))
        .sign(key),

    async sessionOf(token = '') {
      const { sid, exp } = verified.get(token) ?? (await verify(token));
      if (exp * 1000 <= clock().getTime()) throw signedOut();
      return sid;
    },
  };
}
