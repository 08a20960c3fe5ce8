import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { startServer } from './server';

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/**
 * The backend with a real OpenID provider beside it, which demands PKCE. The provider signs in
 * whoever `provider.person` is, with no page of its own.
 */
export async function startServerWithProvider(options = {}) {
  const [http, placeholder] = [createServer(), createServer()];
  const [issuer, port] = [`http://127.0.0.1:${await listen(http)}`, await listen(placeholder)];
  const PUBLIC_URL = `http://127.0.0.1:${port}`;
  const provider = { person: { sub: 'nobody', email: '', name: '' } };

  const oidc = new Provider(issuer, {
    clients: [
      {
        client_id: 'chapter',
        client_secret: 'secret',
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [`${PUBLIC_URL}/auth/providers/callback`],
      },
    ],
    claims: { email: ['email'], profile: ['name'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({ accountId, claims: () => provider.person }),
  });
  const serve = oidc.callback();
  http.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return serve(request, response);
    const accountId = provider.person.sub;
    const grant = new oidc.Grant({ accountId, clientId: 'chapter' });
    grant.addOIDCScope('openid email profile');
    await oidc.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });

  await once(placeholder.close(), 'close');
  const server = await startServer({
    ...options,
    environment: {
      PORT: String(port),
      PUBLIC_URL,
      OIDC_CAMPUS_ISSUER: issuer,
      OIDC_CAMPUS_CLIENT_ID: 'chapter',
      OIDC_CAMPUS_CLIENT_SECRET: 'secret',
    },
  });
  return {
    ...server,
    provider,
    close: () => server.close().then(() => http.close().closeAllConnections()),
  };
}
