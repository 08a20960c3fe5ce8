/** A screen with no parameters. */
export type NoParams = Record<string, never>;

/**
 * Every screen's parameters. They are all text, because they travel in the URL. A feature adds a
 * screen of its own by augmenting this interface in its `screens.ts`.
 */
export interface ScreenParams {
  SignIn: NoParams;
  ChapterSetup: NoParams;
  Home: NoParams;
  Search: NoParams;
  More: NoParams;
  Pnms: { stage?: string; open?: string };
  Pnm: { id: string };
  AddPnm: { line?: string; eventId?: string };
  EditPnm: { id: string };
  Duplicates: NoParams;
  Merge: { id: string; otherId: string };
  PhotoQueue: { eventId?: string };
  Import: { eventId?: string };
  Events: { open?: string };
  Event: { id: string };
  EditEvent: {
    id?: string;
    copyOf?: string;
    title?: string;
    interest?: string;
    fromEventId?: string;
  };
  Door: { eventId: string };
  Tasks: NoParams;
  EditTask: { id?: string; eventId?: string; pnmId?: string; assigneeId?: string };
  Members: { open?: string };
  Member: { id: string };
  MyInterests: NoParams;
  Interests: NoParams;
  Matching: { pnmId?: string; eventId?: string };
  Pairing: { eventId: string };
  BumpTeams: NoParams;
  Votes: NoParams;
  Vote: { id: string };
  Forms: NoParams;
  Chat: NoParams;
  Channel: { id: string };
  Bids: NoParams;
  BidStages: NoParams;
  Ranking: NoParams;
  Notifications: NoParams;
  NotificationSettings: NoParams;
  Account: NoParams;
  NotSent: NoParams;
  NotFound: NoParams;
}

export type ScreenName = keyof ScreenParams;

/** A screen's name, then its parameters unless it can do without. */
export type Destination = {
  [Name in ScreenName]: NoParams extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export const TABS = ['Home', 'Pnms', 'Events', 'Tasks', 'More'] as const;
export type Tab = (typeof TABS)[number];

export type Phase = 'signedOut' | 'noChapter' | 'member';

export interface Route {
  /** Under `/app/`. Parameters that it doesn't name go in the query. */
  path: string;
  /** For the browser's tab, and the header while the screen loads. */
  title: string;
  /** The tab that lies beneath when the screen is opened by a link. Home if left out. */
  tab?: Tab;
  /** When the screen exists. Only for members if left out. */
  phases?: readonly Phase[];
}

/** The screens that features link to across folders. */
export const SHARED_ROUTES = {
  SignIn: { path: 'sign-in', title: 'Sign in', phases: ['signedOut'] },
  ChapterSetup: { path: 'setup', title: 'Chapter setup', phases: ['noChapter'] },
  Home: { path: '', title: 'Home' },
  Search: { path: 'search', title: 'Search' },
  More: { path: 'more', title: 'More', tab: 'More' },
  Pnms: { path: 'pnms', title: 'PNMs', tab: 'Pnms' },
  Pnm: { path: 'pnms/:id', title: 'PNM', tab: 'Pnms' },
  AddPnm: { path: 'pnms/new', title: 'Add PNM', tab: 'Pnms' },
  EditPnm: { path: 'pnms/:id/edit', title: 'Edit PNM', tab: 'Pnms' },
  Duplicates: { path: 'duplicates', title: 'Duplicates', tab: 'Pnms' },
  Merge: { path: 'duplicates/:id/:otherId', title: 'Merge PNMs', tab: 'Pnms' },
  PhotoQueue: { path: 'photos', title: 'Photos', tab: 'Pnms' },
  Import: { path: 'import', title: 'Import', tab: 'Pnms' },
  Events: { path: 'events', title: 'Events', tab: 'Events' },
  Event: { path: 'events/:id', title: 'Event', tab: 'Events' },
  EditEvent: { path: 'events/edit', title: 'Plan an event', tab: 'Events' },
  Door: { path: 'events/:eventId/door', title: 'Check-in', tab: 'Events' },
  Pairing: { path: 'events/:eventId/pairing', title: 'Pairing', tab: 'Events' },
  Tasks: { path: 'tasks', title: 'Tasks', tab: 'Tasks' },
  EditTask: { path: 'tasks/edit', title: 'Task', tab: 'Tasks' },
  Members: { path: 'members', title: 'Members', tab: 'More' },
  Member: { path: 'members/:id', title: 'Member', tab: 'More' },
  MyInterests: { path: 'my-interests', title: 'My interests', tab: 'More' },
  Interests: { path: 'interests', title: 'Interests', tab: 'More' },
  Matching: { path: 'matching', title: 'Matching', tab: 'More' },
  BumpTeams: { path: 'bump-teams', title: 'Bump teams', tab: 'More' },
  Votes: { path: 'votes', title: 'Votes', tab: 'More' },
  Vote: { path: 'votes/:id', title: 'Vote', tab: 'More' },
  Forms: { path: 'forms', title: 'Interest forms', tab: 'More' },
  Chat: { path: 'chat', title: 'Chat' },
  Channel: { path: 'chat/:id', title: 'Chat' },
  Bids: { path: 'bids', title: 'Bids', tab: 'More' },
  BidStages: { path: 'bids/stages', title: 'Bid stages', tab: 'More' },
  Ranking: { path: 'ranking', title: 'AI sort', tab: 'Pnms' },
  Notifications: { path: 'notifications', title: 'Notifications' },
  NotificationSettings: {
    path: 'notifications/settings',
    title: 'Notification settings',
    tab: 'More',
  },
  Account: { path: 'account', title: 'Account', tab: 'More' },
  NotSent: { path: 'not-sent', title: 'Not sent', tab: 'More' },
  NotFound: { path: '*', title: 'Not found', phases: ['signedOut', 'noChapter', 'member'] },
} satisfies { [Name in ScreenName]?: Route };
