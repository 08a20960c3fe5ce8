import { Refusal } from '@chapter/domain/api/refusal';
import { digest } from '../auth/secrets';
import type { Db } from '../db/tables';

export interface Limit {
  /** What is counted and for whom, such as `sign-up 203.0.113.7`. */
  key: string;
  max: number;
  minutes: number;
}

export class TooManyRequests extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    const wait =
      retryAfterSeconds > 90
        ? `${Math.ceil(retryAfterSeconds / 60)} minutes`
        : `${retryAfterSeconds} seconds`;
    super(429, 'too_many_requests', `Too many tries. Wait ${wait} and try again`);
  }
}

export const secondsUntil = (time: number, now: number): number =>
  Math.max(1, Math.ceil((time - now) / 1000));

/** Rate limits, counted in the database so that every process agrees. */
export class Limits {
  constructor(
    private readonly db: Db,
    private readonly clock: () => Date,
  ) {}

  /** Counts one use, and refuses with 429 past the limit. */
  async spend({ key, max, minutes }: Limit): Promise<void> {
    const now = this.clock();
    const resetsAt = new Date(now.getTime() + minutes * 60_000).toISOString();
    const used = await this.db
      .insertInto('limits')
      .values({ key: digest(key), count: 1, resetsAt })
      .onConflict((clash) =>
        clash.column('key').doUpdateSet((eb) => {
          const running = eb('limits.resetsAt', '>', now.toISOString());
          return {
            count: eb
              .case()
              .when(running)
              .then(eb('limits.count', '+', 1))
              .else(1)
              .end(),
            resetsAt: eb
              .case()
              .when(running)
              .then(eb.ref('limits.resetsAt'))
              .else(eb.ref('excluded.resetsAt'))
              .end(),
          };
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (used.count > max)
      throw new TooManyRequests(secondsUntil(Date.parse(used.resetsAt), now.getTime()));
  }

  /** Counts only attempts that fail. They are counted first, so that guesses sent together all count. */
  async onFailure<Result>(
    limits: readonly Limit[],
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    for (const limit of limits) await this.spend(limit);
    const result = await attempt();
    await this.db
      .updateTable('limits')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where(
        'key',
        'in',
        limits.map(({ key }) => digest(key)),
      )
      .execute();
    return result;
  }
}
