import { getHealth, pull } from '@chapter/domain/sync/endpoints';
import { sql } from 'kysely';
import { readDelta } from '../../live/delta';
import type { Feature } from '../feature';

export const sync: Feature = {
  routes(api, { db }) {
    api.read(pull, ({ store, head, actor, query }) => readDelta(store, head, actor, query.cursor));

    api.open(getHealth, async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    });
  },
};
