import * as z from 'zod';
import type { Chapter } from '../chapters/schema';
import { groupBy } from '../common/lists';
import { overlaps, type Period, type RushEvent } from '../events/schema';
import type { Pnm } from '../pnms/schema';
import { isOpenFor, type Task } from '../tasks/schema';
import type { Vote } from '../votes/schema';

export const dashboard = z.object({
  stageCounts: z.record(z.string(), z.number()),
  eventsThisWeek: z.number(),
  myOpenTasks: z.number(),
  openVotes: z.number(),
  bidsOffered: z.number(),
  bidsAccepted: z.number(),
});
export type Dashboard = z.infer<typeof dashboard>;

interface ChapterRows {
  chapter: Pick<Chapter, 'pnmStages' | 'offeredStage' | 'acceptedStage'>;
  pnms: readonly Pick<Pnm, 'stage' | 'bidStage'>[];
  events: readonly RushEvent[];
  tasks: readonly Task[];
  votes: readonly Pick<Vote, 'status'>[];
}

/** A bid counts only in the stage that it is in now, as on the bid board. */
export function countDashboard(rows: ChapterRows, memberId: string, week: Period): Dashboard {
  const { chapter, pnms, events, tasks, votes } = rows;
  const byStage = groupBy(pnms, ({ stage }) => stage);
  const bidsIn = (stage: string) => pnms.filter(({ bidStage }) => bidStage === stage).length;
  return {
    stageCounts: Object.fromEntries(
      chapter.pnmStages.map((stage) => [stage, byStage.get(stage)?.length ?? 0]),
    ),
    eventsThisWeek: events.filter((event) => overlaps(event, week)).length,
    myOpenTasks: tasks.filter((task) => isOpenFor(task, memberId)).length,
    openVotes: votes.filter(({ status }) => status === 'open').length,
    bidsOffered: bidsIn(chapter.offeredStage),
    bidsAccepted: bidsIn(chapter.acceptedStage),
  };
}

/** Sunday to Saturday around an ISO time, on a clock that is some minutes east of UTC. */
export function weekAtOffset(now: string, utcOffset: number): Period {
  const shift = utcOffset * 60_000;
  const local = new Date(Date.parse(now) + shift);
  const midnight = (weekday: number) => {
    const day = local.getUTCDate() - local.getUTCDay() + weekday;
    return new Date(Date.UTC(local.getUTCFullYear(), local.getUTCMonth(), day) - shift);
  };
  return { from: midnight(0).toISOString(), to: midnight(7).toISOString() };
}
