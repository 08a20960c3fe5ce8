import type { Actor } from '@chapter/domain/members/roles';
import { sees } from '@chapter/domain/sync/collection';
import type { LiveEvent } from '@chapter/domain/sync/frames';
import type { LogEntry } from './delta';

export interface SerialisedChange {
  entry: LogEntry;
  json: string;
}

/** The body of one frame: consecutive changes that share an event name, ending at a version. */
export interface Run {
  event: LiveEvent;
  version: number;
  json: string;
}

function runsOf(changes: readonly SerialisedChange[]): Run[] {
  const runs: Run[] = [];
  for (const { entry, json } of changes) {
    const last = runs.at(-1);
    if (last?.event === entry.event)
      Object.assign(last, { version: entry.version, json: `${last.json},${json}` });
    else runs.push({ event: entry.event, version: entry.version, json });
  }
  return runs;
}

/** Cuts a burst into runs for each viewer. Viewers who may see the same share the same text. */
export function runsByViewer(
  changes: readonly SerialisedChange[],
): (viewer: Actor, after: number) => Run[] {
  const owners = new Set(changes.map(({ entry }) => entry.ownerId));
  const made = new Map<string, Run[]>();
  return (viewer, after) => {
    const key = `${owners.has(viewer.id) ? viewer.id : viewer.role} ${after}`;
    const runs =
      made.get(key) ??
      runsOf(changes.filter(({ entry }) => entry.version > after && sees(viewer, entry)));
    made.set(key, runs);
    return runs;
  };
}

/** With no run, the frame says "pull". Cursors hold nothing that needs escaping. */
export const deltaFrame = (from: string, cursor: string, run?: Run): string =>
  `{"type":"${run?.event ?? 'dashboard.changed'}","data":{"from":"${from}","cursor":"${cursor}"${run ? `,"changes":[${run.json}]` : ''}}}`;
