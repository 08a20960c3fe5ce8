import { refreshSession } from '@chapter/domain/accounts/endpoints';
import type { Tokens } from '@chapter/domain/accounts/schema';
import { isFinal, isRefusal } from './errors';
import { asJson, type Http } from './http';

interface AuthEvents {
  onRenewed(tokens: Tokens): void;
  onExpired(): void;
}

/** One sign-in's tokens. Calls made through it can never go out under the next user's. */
export function createAuth(http: Http, first: Tokens, { onRenewed, onExpired }: AuthEvents) {
  const { refreshToken } = first;
  let { accessToken } = first;
  let renewing: Promise<void> | null = null;

  async function exchange() {
    try {
      const call = { body: { refreshToken } };
      const { answer } = await http(refreshSession, call, asJson(refreshSession.answer));
      accessToken = answer.accessToken;
      onRenewed(answer);
    } catch (error) {
      if (isRefusal(error, 401) || isFinal(error)) onExpired();
      throw error;
    } finally {
      renewing = null;
    }
  }

  /** Replaces a token that was refused, unless another caller already has. */
  async function renew(refused: string) {
    if (refused === accessToken) await (renewing ??= exchange());
  }

  const headers = () => ({ authorization: `Bearer ${accessToken}` });

  const send: Http = async (endpoint, call, read) => {
    const used = accessToken;
    const attempt = () =>
      http(endpoint, { ...call, headers: { ...call.headers, ...headers() } }, read);
    try {
      return await attempt();
    } catch (error) {
      if (!isRefusal(error, 401)) throw error;
      await renew(used);
      return attempt();
    }
  };

  return { send, renew, headers, refreshToken, accessToken: () => accessToken };
}
export type Auth = ReturnType<typeof createAuth>;
