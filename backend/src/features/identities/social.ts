import { notFound, Refusal } from '@chapter/domain/api/refusal';
import { email } from '@chapter/domain/common/fields';
import {
  finishSocialSignIn,
  listProviders,
  startSocialSignIn,
} from '@chapter/domain/identities/endpoints';
import { displayName } from '@chapter/domain/members/schema';
import { digest, randomToken } from '../../auth/secrets';
import { startSession } from '../../auth/sessions';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { createUser } from '../accounts/users';
import { issueCode, redeemCode } from './one-time-codes';
import { CALLBACK_PATH, readProviders, type Identity } from './providers';

declare module '../../db/tables' {
  interface Tables {
    identities: { issuer: string; subject: string; userId: string };
  }
}

const UNFINISHED = 'That sign-in did not finish. Try again';
const refused = (message: string) => new Refusal(400, 'sign_in_failed', message);

/** An email alone proves nothing here, so one that already has an account is refused, not joined. */
function userFor(
  { db, clock }: Services,
  { issuer, subject, ...profile }: Identity,
): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const known = await trx
      .selectFrom('identities')
      .select('userId')
      .where('issuer', '=', issuer)
      .where('subject', '=', subject)
      .executeTakeFirst();
    if (known) return known.userId;

    const address = email.safeParse(profile.email).data;
    if (!address) throw refused('That provider did not share an email address');
    const name = displayName.safeParse(profile.name).data ?? address.replace(/@.*/, '');
    const userId = await createUser(trx, {
      email: address,
      displayName: name,
      passwordHash: null,
      createdAt: clock().toISOString(),
    });
    await trx.insertInto('identities').values({ issuer, subject, userId }).execute();
    return userId;
  });
}

/**
 * The code flow with PKCE runs between this server and the provider. The device then needs both the
 * secret it began with and the code that came back, so neither a link nor a stolen code signs anyone in.
 */
export function socialRoutes(api: Api, services: Services): void {
  const { db, clock, limits, log, settings } = services;
  const providers = readProviders(settings);
  const landing = {
    web: `${settings.publicUrl ?? ''}/app/social`,
    phone: 'chapterrecruitment://social',
  };

  function providerFor(id: string) {
    const provider = providers.find((candidate) => candidate.id === id);
    if (!provider) throw notFound('provider');
    return provider;
  }

  function explain(error: unknown): string {
    if (error instanceof Refusal)
      return error.code === 'email_taken'
        ? 'That email already has an account. Sign in the way you did before'
        : error.message;
    log.warn(`Social sign-in failed: ${error instanceof Error ? error.message : ''}`);
    return UNFINISHED;
  }

  api.open(listProviders, () => providers.map(({ id, label }) => ({ id, label })));

  api.open(startSocialSignIn, async ({ params, body: { returnTo }, request }) => {
    const provider = providerFor(params.id);
    await limits.spend({ key: `social ${request.ip}`, max: 1000, minutes: 60 });
    const [secret, verifier, nonce] = [randomToken(), randomToken(), randomToken()];
    const state = await issueCode(db, clock(), 'authorization', {
      providerId: provider.id,
      returnTo,
      secretHash: digest(secret),
      verifier,
      nonce,
    });
    const url = await provider
      .authorizationUrl({ state, verifier, nonce })
      .catch((error: unknown) => {
        throw refused(explain(error));
      });
    return { url, secret };
  });

  api.app.get(CALLBACK_PATH, async (request, reply) => {
    const { search, searchParams } = new URL(request.url, 'http://localhost');
    const state = searchParams.get('state') ?? '';
    const flow = await redeemCode(db, clock(), 'authorization', state);
    if (!flow) return reply.redirect(landing.web);

    const verdict = await providerFor(flow.providerId)
      .identify(search, { ...flow, state })
      .then(async (identity) => ({ userId: await userFor(services, identity) }))
      .catch((error: unknown) => ({ refusal: explain(error) }));
    const code = await issueCode(db, clock(), 'handover', {
      ...verdict,
      secretHash: flow.secretHash,
    });
    return reply.redirect(`${landing[flow.returnTo]}?code=${code}`);
  });

  api.open(finishSocialSignIn, async ({ body }) => {
    const verdict = await redeemCode(db, clock(), 'handover', body.code);
    if (verdict?.secretHash !== digest(body.secret)) throw refused(UNFINISHED);
    if ('refusal' in verdict) throw refused(verdict.refusal);
    return startSession(services, verdict.userId);
  });
}
