export const ROLES = ['admin', 'exec', 'active'] as const;
export type Role = (typeof ROLES)[number];

const RANK: Record<Role, number> = { active: 0, exec: 1, admin: 2 };

/** The lowest role that may do each thing. Buttons and routes both read this table. */
const LOWEST_ROLE = {
  view: 'active',
  editOwnProfile: 'active',
  writeNotes: 'active',
  checkIn: 'active',
  rsvp: 'active',
  completeOwnTasks: 'active',
  avoidPairing: 'active',
  castBallots: 'active',
  chat: 'active',

  viewExecData: 'exec',
  managePnms: 'exec',
  exportPnms: 'exec',
  manageEvents: 'exec',
  manageTasks: 'exec',
  manageInterests: 'exec',
  planPairings: 'exec',
  openVotes: 'exec',
  manageForms: 'exec',
  manageChannels: 'exec',
  announce: 'exec',
  moveBids: 'exec',
  rankPnms: 'exec',

  manageChapter: 'admin',
  manageMembers: 'admin',
  deleteAnyNote: 'admin',
  closeVotes: 'admin',
  showLiveResults: 'admin',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof LOWEST_ROLE;

/** The member on whose behalf something is read or done. */
export interface Actor {
  id: string;
  role: Role;
}

export const can = ({ role }: Pick<Actor, 'role'>, permission: Permission): boolean =>
  RANK[role] >= RANK[LOWEST_ROLE[permission]];
