import { countDashboard, weekAtOffset } from '@chapter/domain/home/dashboard';
import { getDashboard } from '@chapter/domain/home/endpoints';
import type { Feature } from '../feature';

export const home: Feature = {
  routes(api, { clock, listings }) {
    api.read(getDashboard, async ({ store, actor, query }) =>
      countDashboard(
        {
          chapter: await store.chapter(),
          pnms: await listings.read(store, 'pnms'),
          events: await store.list('events'),
          tasks: await store.list('tasks', { status: 'open' }),
          votes: await store.list('votes', { status: 'open' }),
        },
        actor.id,
        weekAtOffset(clock().toISOString(), query.utcOffset),
      ),
    );
  },
};
