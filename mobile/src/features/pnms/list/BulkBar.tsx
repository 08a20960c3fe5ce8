import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { BottomBar } from '@/ui/BottomBar';
import { useRankingSelection } from '../../ranking/use-selection';
import { StartVoteSheet } from '../../votes/StartVoteSheet';
import { nameOrCount } from '../describe';
import { EventPicker, PointPersonPicker, StagePicker } from '../pickers';
import { TagSheet } from './TagSheet';
import { useBulkEdits } from './use-bulk-edits';

const ACTIONS = [
  { sheet: 'stage', label: 'Move stage', icon: 'flag-outline' },
  { sheet: 'tag', label: 'Tags', icon: 'pricetag-outline' },
  { sheet: 'pointPerson', label: 'Point person', icon: 'person-outline' },
  { sheet: 'event', label: 'Add to event', icon: 'calendar-outline' },
  { sheet: 'vote', label: 'Start vote', icon: 'thumbs-up-outline' },
] as const;

interface BulkBarProps {
  pnms: readonly Pnm[];
  onSelectAll?(): void;
  onClose(): void;
}

/** The selection outlives an action, since those invited back are next added to the party. */
export function BulkBar({ pnms, ...bar }: BulkBarProps) {
  const [sheet, setSheet] = useState<(typeof ACTIONS)[number]['sheet'] | null>(null);
  const onClose = () => setSheet(null);
  const edits = useBulkEdits(pnms);
  const { navigate } = useNavigator();
  const [, selectForRanking] = useRankingSelection();
  const who = nameOrCount(pnms);

  function rank() {
    selectForRanking(pnms.map(({ id }) => id));
    navigate('Ranking');
  }

  return (
    <>
      <BottomBar
        {...bar}
        count={pnms.length}
        actions={[
          ...ACTIONS.map((action) => ({ ...action, onPress: () => setSheet(action.sheet) })),
          { label: 'AI sort', icon: 'sparkles-outline', onPress: rank },
        ]}
      />
      {sheet === 'stage' && (
        <StagePicker title={`Move ${who} to`} onPick={edits.moveTo} onClose={onClose} />
      )}
      {sheet === 'tag' && (
        <TagSheet pnms={pnms} onAdd={edits.tag} onRemove={edits.untag} onClose={onClose} />
      )}
      {sheet === 'pointPerson' && (
        <PointPersonPicker
          title={`Point person for ${who}`}
          onPick={edits.assign}
          onClose={onClose}
        />
      )}
      {sheet === 'event' && (
        <EventPicker
          title={`Expect ${who} at`}
          lead="upcoming"
          onPick={(event) => event && edits.expectAt(event)}
          onClose={onClose}
        />
      )}
      {sheet === 'vote' && <StartVoteSheet pnmIds={pnms.map(({ id }) => id)} onClose={onClose} />}
    </>
  );
}
