import { screens as accounts } from '@/features/accounts/screens';
import { screens as attendance } from '@/features/attendance/screens';
import { screens as bids } from '@/features/bids/screens';
import { screens as capture } from '@/features/capture/screens';
import { screens as chapters } from '@/features/chapters/screens';
import { screens as chat } from '@/features/chat/screens';
import { screens as duplicates } from '@/features/duplicates/screens';
import { screens as events } from '@/features/events/screens';
import { screens as forms } from '@/features/forms/screens';
import { screens as home } from '@/features/home/screens';
import { screens as identities } from '@/features/identities/screens';
import { screens as interests } from '@/features/interests/screens';
import { screens as matching } from '@/features/matching/screens';
import { screens as members } from '@/features/members/screens';
import { screens as notes } from '@/features/notes/screens';
import { screens as notifications } from '@/features/notifications/screens';
import { screens as pairing } from '@/features/pairing/screens';
import { screens as photos } from '@/features/photos/screens';
import { screens as pnms } from '@/features/pnms/screens';
import { screens as ranking } from '@/features/ranking/screens';
import { screens as search } from '@/features/search/screens';
import { screens as settings } from '@/features/settings/screens';
import { screens as spreadsheets } from '@/features/spreadsheets/screens';
import { screens as tasks } from '@/features/tasks/screens';
import { screens as votes } from '@/features/votes/screens';
import { MissingScreen } from './MissingScreen';
import { SHARED_ROUTES, type Route } from './routes';
import type { AnyScreen } from './screen';

const declared = [
  accounts,
  attendance,
  bids,
  capture,
  chapters,
  chat,
  duplicates,
  events,
  forms,
  home,
  identities,
  interests,
  matching,
  members,
  notes,
  notifications,
  pairing,
  photos,
  pnms,
  ranking,
  search,
  settings,
  spreadsheets,
  tasks,
  votes,
].flatMap((screens) => Object.entries(screens));

const shared = new Map<string, Route>(Object.entries(SHARED_ROUTES));

/** Every screen by name. `Screens` has already checked each one against its own parameters. */
export const registry = new Map<string, AnyScreen>([
  ...[...shared].map(([name, route]) => [name, { ...route, component: MissingScreen }] as const),
  ...declared.map(
    ([name, screen]) => [name, { ...shared.get(name), ...screen } as AnyScreen] as const,
  ),
]);
