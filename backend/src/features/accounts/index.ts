import {
  getMe,
  refreshSession,
  register,
  signIn,
  signOut,
} from '@chapter/domain/accounts/endpoints';
import { hashPassword } from '../../auth/passwords';
import { endSession, extendSession, startSession } from '../../auth/sessions';
import { inSnapshot } from '../../db/open';
import { Reader } from '../../store/reader';
import type { Feature } from '../feature';
import { checkCredentials, createUser, getUser } from './users';

const SWEEP_MS = 60 * 60_000;

export const accounts: Feature = {
  routes(api, services) {
    const { db, limits, clock, passwordCost } = services;

    api.open(register, async ({ body: { password, ...profile }, request }) => {
      // Generous, because a whole chapter signs up from one Wi-Fi network.
      await limits.spend({ key: `sign-up ${request.ip}`, max: 1000, minutes: 60 });
      const passwordHash = await hashPassword(password, passwordCost);
      return startSession(
        services,
        await createUser(db, { ...profile, passwordHash, createdAt: clock().toISOString() }),
      );
    });

    api.open(signIn, async ({ body, request }) =>
      startSession(services, await checkCredentials(services, body, request.ip)),
    );

    api.open(refreshSession, ({ body }) => extendSession(services, body.refreshToken));

    api.open(signOut, async ({ body }) => {
      await endSession(services, body.refreshToken);
      return {};
    });

    api.account(getMe, ({ caller: { userId, membership } }) =>
      inSnapshot(db, async (snapshot) => {
        const user = await getUser(snapshot, userId);
        if (!membership) return { user, member: null, chapter: null };
        const store = new Reader(snapshot, membership.head.chapterId, membership.actor);
        return {
          user,
          member: await store.get('members', membership.actor.id),
          chapter: await store.chapter(),
        };
      }),
    );

    services.every(SWEEP_MS, async () => {
      const now = clock().toISOString();
      await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
      await db.deleteFrom('limits').where('resetsAt', '<', now).execute();
    });
  },
};
