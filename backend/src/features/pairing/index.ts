import type { Feature } from '../feature';
import { planRoutes } from './plan-routes';
import { reactions } from './reactions';
import { dontPairRoutes, teamRoutes } from './rule-routes';

export const pairing: Feature = {
  reactions,

  routes(api, { listings }) {
    planRoutes(api, listings);
    dontPairRoutes(api);
    teamRoutes(api);
  },
};
