import { compareText } from '../common/lists';
import type { StageChange } from '../pnms/schema';
import type { Note } from './schema';

export type TimelineEntry = Note | StageChange;

export const isNote = (entry: TimelineEntry): entry is Note => 'authorId' in entry;

const timeOf = (entry: TimelineEntry) => (isNote(entry) ? entry.createdAt : entry.at);

/** A PNM's notes and stage changes, newest first. */
export const timelineOf = (
  notes: readonly Note[],
  moves: readonly StageChange[],
): TimelineEntry[] =>
  [...notes, ...moves].sort((a, b) => compareText(timeOf(b), timeOf(a)) || compareText(a.id, b.id));

const NEWEST_NOTES = 4;

/** The newest few notes and the last move, so that a run of moves can't crowd the notes out. */
export function latestOf(timeline: readonly TimelineEntry[]): TimelineEntry[] {
  const notes = new Set<TimelineEntry>(timeline.filter(isNote).slice(0, NEWEST_NOTES));
  const move = timeline.find((entry) => !isNote(entry));
  return timeline.filter((entry) => entry === move || notes.has(entry));
}
