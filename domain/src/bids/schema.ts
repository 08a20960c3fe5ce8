import * as z from 'zod';
import { invalid } from '../api/refusal';
import type { Chapter } from '../chapters/schema';
import { collection } from '../sync/collection';

export const bidEvent = z.object({
  id: z.string(),
  pnmId: z.string(),
  fromStage: z.string(),
  toStage: z.string(),
  byMemberId: z.string(),
  at: z.string(),
});

export const bidCollections = { bidEvents: collection('bid move', bidEvent) };

type CountedStages = Pick<Chapter, 'offeredStage' | 'acceptedStage'>;

/** The stages that the dashboard counts, under their new names. */
export function countedStagesAfter(
  chapter: CountedStages,
  newNames: ReadonlyMap<string, string>,
  stages: readonly string[],
): CountedStages {
  function renamed(stage: string): string {
    const name = newNames.get(stage);
    if (!name)
      throw invalid('stages', `Home counts "${stage}", so it can be renamed but not deleted`);
    if (name === stages[0])
      throw invalid('stages', `New PNMs start in the first stage, so "${name}" can't be first`);
    return name;
  }
  return {
    offeredStage: renamed(chapter.offeredStage),
    acceptedStage: renamed(chapter.acceptedStage),
  };
}
