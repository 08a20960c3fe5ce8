import { setPnmStages } from '@chapter/domain/chapters/endpoints';
import { CUT } from '@chapter/domain/chapters/stages';
import { groupBy } from '@chapter/domain/common/lists';
import { useMemo } from 'react';
import { useChapter, useClient, useRows } from '@/data/hooks';
import { StageEditor } from './StageEditor';

export function PnmStages() {
  const client = useClient();
  const pnms = useRows('pnms');
  const byStage = useMemo(() => groupBy(pnms, ({ stage }) => stage), [pnms]);
  return (
    <StageEditor
      title="PNM stages"
      intro="New PNMs start in the first stage. A renamed stage keeps its PNMs and their history."
      stages={useChapter().pnmStages}
      countIn={(stage) => byStage.get(stage)?.length ?? 0}
      fixed={[CUT]}
      onSave={(stages) => client.call(setPnmStages, { body: { stages } })}
    />
  );
}
