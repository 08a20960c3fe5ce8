import type { Api } from '../http/api';
import type { Services } from '../services';
import type { Reactions } from '../store/reactions';

export interface Feature {
  routes?(api: Api, services: Services): void | Promise<void>;
  reactions?: Reactions;
}
