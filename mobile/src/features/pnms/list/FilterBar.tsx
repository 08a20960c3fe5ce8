import { PNM_SORTS, type PnmSort } from '@chapter/domain/pnms/listing';
import { memo, useState } from 'react';
import { useRow } from '@/data/hooks';
import { ActionSheet } from '@/ui/ActionSheet';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { EventPicker } from '../pickers';
import { StageFilter, WordFilter } from './filter-sheets';
import type { Choices, Chooser } from './use-listing';

const SORT_LABELS: Record<PnmSort, string> = {
  name: 'Name',
  score: 'Score',
  aiRank: 'AI rank',
  lastAdded: 'Last added',
};

type SheetName = 'sort' | 'stage' | 'tag' | 'interest' | 'event';

export const FilterBar = memo(function FilterBar({ chooser }: { chooser: Chooser }) {
  const { choices, change, isFiltered, reset, sort, setSort } = chooser;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const onClose = () => setSheet(null);
  const event = useRow('events', choices.eventId);

  const dropdown = (name: SheetName, label: string, value: string | undefined) => (
    <Chip label={value ?? label} dropdown selected={!!value} onPress={() => setSheet(name)} />
  );
  const pointPerson = (label: string, who: Choices['pointPerson']) => {
    const selected = choices.pointPerson === who;
    const onPress = () => change({ pointPerson: selected ? undefined : who });
    return <Chip label={label} selected={selected} onPress={onPress} />;
  };

  return (
    <>
      <ChipRow>
        {choices.pasted && (
          <Chip label="Pasted list" onRemove={() => change({ pasted: undefined })} />
        )}
        <Chip
          label={`Sort: ${SORT_LABELS[sort]}`}
          dropdown
          selected={false}
          onPress={() => setSheet('sort')}
        />
        {dropdown('stage', 'Stage', choices.stage ?? (choices.withCut ? 'With cut' : undefined))}
        {pointPerson('Mine', 'me')}
        {dropdown('interest', 'Interest', choices.interest)}
        {dropdown('tag', 'Tag', choices.tag)}
        {dropdown('event', 'Attended', choices.eventId && (event?.title ?? 'Deleted event'))}
        <Chip
          label="No notes"
          selected={!!choices.noNotes}
          onPress={() => change({ noNotes: !choices.noNotes })}
        />
        {pointPerson('No point person', 'nobody')}
        {isFiltered && <Chip label="Clear all" icon="close" onPress={() => reset()} />}
      </ChipRow>

      <ActionSheet
        visible={sheet === 'sort'}
        title="Sort by"
        onClose={onClose}
        actions={PNM_SORTS.map((option) => ({
          label: SORT_LABELS[option],
          selected: option === sort,
          onPress: () => setSort(option),
        }))}
      />
      {sheet === 'stage' && <StageFilter chooser={chooser} onClose={onClose} />}
      {(sheet === 'tag' || sheet === 'interest') && (
        <WordFilter kind={sheet} chooser={chooser} onClose={onClose} />
      )}
      {sheet === 'event' && (
        <EventPicker
          title="Attended"
          lead="past"
          noneLabel="Any event, or none"
          current={choices.eventId}
          onPick={(picked) => change({ eventId: picked?.id })}
          onClose={onClose}
        />
      )}
    </>
  );
});
