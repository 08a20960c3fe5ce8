import * as z from 'zod';
import { readVariables, type Settings } from '../../settings';

const variables = z.object({
  ISSUER: z.url(),
  CLIENT_ID: z.string(),
  CLIENT_SECRET: z.string().optional(),
  LABEL: z.string().optional(),
});

export interface Provider {
  id: string;
  label: string;
  /** The provider's page to send the person to. */
  authorizationUrl(flow: Flow): Promise<string>;
  /** Checks the provider's answer, given as the callback's query, and says who signed in. */
  identify(query: string, flow: Flow): Promise<Identity>;
}

export interface Flow {
  state: string;
  verifier: string;
  nonce: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  email: unknown;
  name: unknown;
}

export const CALLBACK_PATH = '/auth/providers/callback';

function provider(
  name: string,
  { ISSUER, CLIENT_ID, CLIENT_SECRET, LABEL }: z.output<typeof variables>,
  callback: string,
): Provider {
  const issuer = new URL(ISSUER);

  /** Discovers on each use, so a provider that was down or has moved its endpoints needs no restart. */
  async function connect() {
    const oidc = await import('openid-client');
    const execute = ['localhost', '127.0.0.1'].includes(issuer.hostname)
      ? [oidc.allowInsecureRequests]
      : [];
    return {
      oidc,
      config: await oidc.discovery(issuer, CLIENT_ID, CLIENT_SECRET, undefined, {
        execute,
        timeout: 10,
      }),
    };
  }

  return {
    id: name.toLowerCase(),
    label: LABEL ?? name.charAt(0) + name.slice(1).toLowerCase(),

    async authorizationUrl({ state, verifier, nonce }) {
      const { oidc, config } = await connect();
      const code_challenge = await oidc.calculatePKCECodeChallenge(verifier);
      return oidc.buildAuthorizationUrl(config, {
        redirect_uri: callback,
        scope: 'openid email profile',
        state,
        nonce,
        code_challenge,
        code_challenge_method: 'S256',
      }).href;
    },

    async identify(query, { state, verifier, nonce }) {
      const { oidc, config } = await connect();
      const tokens = await oidc.authorizationCodeGrant(config, new URL(callback + query), {
        pkceCodeVerifier: verifier,
        expectedState: state,
        expectedNonce: nonce,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token');
      const profile = claims.email
        ? claims
        : await oidc.fetchUserInfo(config, tokens.access_token, claims.sub);
      return { issuer: claims.iss, subject: claims.sub, email: profile.email, name: profile.name };
    },
  };
}

/** One for each `OIDC_<NAME>_ISSUER` that is set. */
export function readProviders({ environment, publicUrl }: Settings): Provider[] {
  return Object.keys(environment).flatMap((variable) => {
    const name = /^OIDC_([A-Z0-9]+)_ISSUER$/.exec(variable)?.[1];
    if (!name || !environment[variable]) return [];
    if (!publicUrl)
      throw new Error(`${variable} needs PUBLIC_URL, for the address that the provider returns to`);
    const own = Object.fromEntries(
      Object.keys(variables.shape).map((key) => [key, environment[`OIDC_${name}_${key}`]]),
    );
    return provider(name, readVariables(variables, own), publicUrl + CALLBACK_PATH);
  });
}
