import { conflict } from '../api/refusal';
import type { Problem } from './fit';
import type { BumpTeam } from './schema';

/** Actives who hand their PNMs on in this order, the last to the first. */
export type Ring = readonly string[];

/** The members present of each team. Those on no team, or everyone without teams, form one more. */
export function ringsIn({ plan, teams }: Problem): Ring[] {
  const unplaced = new Set(plan.memberIds);
  const rings = plan.settings.useTeams
    ? teams.map((team) => team.filter((memberId) => unplaced.delete(memberId)))
    : [];
  return [...rings, [...unplaced]].filter((ring) => ring.length > 0);
}

/** The actives, in order, whom a PNM meets by starting with the ring's member at `start`. */
export const routeFrom = (ring: Ring, start: number, rotations: number): string[] =>
  [...ring.slice(start), ...ring.slice(0, start)].slice(0, rotations);

const MAX_TEAMS = 250;

export function checkTeam(team: BumpTeam, teams: readonly BumpTeam[]): void {
  const others = teams.filter(({ id }) => id !== team.id);
  if (others.length >= MAX_TEAMS) {
    throw conflict('too_many_teams', `A chapter can have at most ${MAX_TEAMS} bump teams`);
  }
  const chosen = new Set(team.memberIds);
  const rival = others.find(({ memberIds }) => memberIds.some((id) => chosen.has(id)));
  if (rival) throw conflict('on_another_team', `Someone you chose is already on ${rival.name}`);
}
