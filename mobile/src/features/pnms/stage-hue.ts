import { CUT, openStages } from '@chapter/domain/chapters/stages';
import { hueAt, type Hue } from '@/ui/theme';

/** Grey for those who were cut, green for the last stage, and a hue each for the stages before. */
export function stageHue(stages: readonly string[], stage: string): Hue {
  if (stage === CUT) return 'gray';
  const open = openStages(stages);
  return stage === open.at(-1) ? 'green' : hueAt(open.indexOf(stage));
}
