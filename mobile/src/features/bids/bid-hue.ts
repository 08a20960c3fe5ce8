import type { Chapter } from '@chapter/domain/chapters/schema';
import { hueAt, type Hue } from '@/ui/theme';

export function bidHue({ bidStages, offeredStage, acceptedStage }: Chapter, stage: string): Hue {
  if (stage === offeredStage) return 'gold';
  if (stage === acceptedStage) return 'green';
  return stage === bidStages[0] ? 'gray' : hueAt(bidStages.indexOf(stage));
}
