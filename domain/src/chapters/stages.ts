import * as z from 'zod';
import { conflict, invalid } from '../api/refusal';
import { requiredLine } from '../common/fields';
import { fold } from '../common/fold';

export const CUT = 'Cut';
export const DEFAULT_PNM_STAGES = ['New', 'Met', 'Invited back', 'Final round', 'Selected', CUT];
export const DEFAULT_BID_STAGES = ['Not offered', 'Offered', 'Accepted', 'Declined'] as const;

const MAX_STAGES = 20;

/** The whole list in its new order. `was` is the stage's current name, where it is renamed. */
export const stageEdits = z.object({
  stages: z
    .array(z.object({ name: requiredLine('Stage name', 40), was: z.string().optional() }))
    .min(2, 'Keep at least two stages')
    .max(MAX_STAGES, `Use at most ${MAX_STAGES} stages`)
    .refine(
      (stages) => new Set(stages.map(({ name }) => fold(name))).size === stages.length,
      'Give each stage its own name',
    ),
});
export type StageEdit = z.infer<typeof stageEdits>['stages'][number];

export const isCut = ({ stage }: { stage: string }): boolean => stage === CUT;

export const openStages = (stages: readonly string[]): string[] =>
  stages.filter((stage) => stage !== CUT);

export const firstStage = (stages: readonly string[]): string => openStages(stages)[0] ?? CUT;

/** Null from the last stage and from Cut. */
export function nextStage(stages: readonly string[], stage: string): string | null {
  const open = openStages(stages);
  return open.includes(stage) ? (open[open.indexOf(stage) + 1] ?? null) : null;
}

/** The new name of each stage that stays. Refuses to drop a stage that someone is in. */
export function planStageEdit(
  current: readonly string[],
  edits: readonly StageEdit[],
  occupied: ReadonlySet<string>,
): Map<string, string> {
  const newNames = new Map<string, string>();
  for (const { name, was } of edits) {
    if (was === undefined) continue;
    if (!current.includes(was) || newNames.has(was)) {
      throw conflict('stale_stages', 'The stages have changed. Reopen them and try again');
    }
    newNames.set(was, name);
  }
  for (const { name, was } of edits) {
    if (was === undefined && current.includes(name) && !newNames.has(name))
      newNames.set(name, name);
  }
  const blocked = current.find((stage) => occupied.has(stage) && !newNames.has(stage));
  if (blocked)
    throw conflict('stage_in_use', `Move the PNMs out of "${blocked}" before deleting it`);
  return newNames;
}

export function planPnmStageEdit(
  current: readonly string[],
  edits: readonly StageEdit[],
  occupied: ReadonlySet<string>,
): Map<string, string> {
  const newNames = planStageEdit(current, edits, occupied);
  if (newNames.get(CUT) !== CUT) throw invalid('stages', `"${CUT}" can't be removed or renamed`);
  return newNames;
}
