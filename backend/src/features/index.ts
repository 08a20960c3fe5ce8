import type { Feature } from './feature';
import { accounts } from './accounts';
import { attendance } from './attendance';
import { bids } from './bids';
import { chapters } from './chapters';
import { chat } from './chat';
import { duplicates } from './duplicates';
import { events } from './events';
import { forms } from './forms';
import { home } from './home';
import { identities } from './identities';
import { interests } from './interests';
import { matching } from './matching';
import { members } from './members';
import { notes } from './notes';
import { notifications } from './notifications';
import { pairing } from './pairing';
import { photos } from './photos';
import { pnms } from './pnms';
import { ranking } from './ranking';
import { spreadsheets } from './spreadsheets';
import { sync } from './sync';
import { tasks } from './tasks';
import { votes } from './votes';

export const features: Feature[] = [
  accounts,
  attendance,
  bids,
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
  spreadsheets,
  sync,
  tasks,
  votes,
];
