import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { accessTokens, type AccessTokens } from './auth/access-tokens';
import { PASSWORD_COST, type PasswordCost } from './auth/passwords';
import { storedSecret } from './auth/secrets';
import { openDatabase } from './db/open';
import type { Db } from './db/tables';
import { asRefusal } from './http/errors';
import { Limits } from './http/limits';
import { localBus, type Bus } from './live/bus';
import { postgresBus } from './live/postgres-bus';
import type { Settings } from './settings';
import { Listings } from './store/listings';
import type { Reactions } from './store/reactions';
import { writePath, type Write } from './store/write';

/** What a program that embeds the backend may replace. No setting reaches these. */
export interface Overrides {
  clock?: () => Date;
  passwordCost?: PasswordCost;
}

export interface Services extends Required<Overrides> {
  settings: Settings;
  db: Db;
  bus: Bus;
  write: Write;
  listings: Listings;
  limits: Limits;
  tokens: AccessTokens;
  log: FastifyBaseLogger;
  /** Repeats a job until the app closes, never overlapping itself. */
  every(milliseconds: number, job: () => Promise<unknown>): void;
}

/** Opens the database and what stands on it. They close with the app. */
export async function openServices(
  app: FastifyInstance,
  settings: Settings,
  reactions: readonly Reactions[],
  overrides: Overrides,
): Promise<Services> {
  const { clock = () => new Date(), passwordCost = PASSWORD_COST } = overrides;
  const { database } = settings;
  const db = await openDatabase(database);
  const bus = database.kind === 'postgres' ? await postgresBus(database.url) : localBus();
  app.addHook('onClose', () => bus.close().then(() => db.destroy()));

  return {
    settings,
    db,
    bus,
    clock,
    passwordCost,
    log: app.log,
    write: writePath(db, bus, clock, reactions),
    listings: new Listings(),
    limits: new Limits(db, clock),
    tokens: accessTokens(await storedSecret(db, 'access tokens'), clock),
    every(milliseconds, job) {
      let running: Promise<unknown> | undefined;
      const timer = setInterval(() => {
        running ??= job()
          .catch((error: unknown) => asRefusal(error, app.log))
          .finally(() => (running = undefined));
      }, milliseconds).unref();
      app.addHook('preClose', async () => {
        clearInterval(timer);
        await running;
      });
    },
  };
}
