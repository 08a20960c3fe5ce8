import { setBidStages } from '@chapter/domain/bids/endpoints';
import { useChapter, useClient, useTable } from '@/data/hooks';
import { rowsBy } from '@/data/tables';
import { StageEditor } from '../chapters/StageEditor';

export function BidStages() {
  const client = useClient();
  const pnms = useTable('pnms');
  const { bidStages, offeredStage, acceptedStage } = useChapter();
  return (
    <StageEditor
      title="Bid stages"
      intro={`Each stage is a column of the board, and new PNMs start in the first. Home counts “${offeredStage}” and “${acceptedStage}”, so they can be renamed but not deleted.`}
      stages={bidStages}
      countIn={(stage) => rowsBy(pnms, 'bidStage', stage).length}
      kept={[offeredStage, acceptedStage]}
      onSave={(stages) => client.call(setBidStages, { body: { stages } })}
    />
  );
}
