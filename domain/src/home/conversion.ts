import { isCut, openStages } from '../chapters/stages';
import type { Pnm, StageChange } from '../pnms/schema';

export interface Conversion {
  total: number;
  /** Those who are cut now. They still count in the stages that they reached first. */
  cut: number;
  steps: { stage: string; reached: number }[];
}

/** How many PNMs ever got as far as each stage. Whoever skipped a stage has passed it. */
export function conversionOf(
  stages: readonly string[],
  pnms: readonly Pick<Pnm, 'id' | 'stage'>[],
  log: readonly Pick<StageChange, 'pnmId' | 'fromStage' | 'toStage'>[],
): Conversion {
  const open = openStages(stages);
  const depthOf = (stage: string) => Math.max(0, open.indexOf(stage));
  const furthest = new Map(pnms.map(({ id, stage }) => [id, depthOf(stage)]));
  for (const { pnmId, fromStage, toStage } of log) {
    const depth = furthest.get(pnmId);
    if (depth !== undefined)
      furthest.set(pnmId, Math.max(depth, depthOf(fromStage), depthOf(toStage)));
  }
  const depths = [...furthest.values()];
  return {
    total: pnms.length,
    cut: pnms.filter(isCut).length,
    steps: open.map((stage, at) => ({
      stage,
      reached: depths.filter((depth) => depth >= at).length,
    })),
  };
}
