import { fold } from '@chapter/domain/common/fold';
import type { RushEvent } from '@chapter/domain/events/schema';
import { differsFromPublished } from '@chapter/domain/pairing/review';
import { rotationsUpTo } from '@chapter/domain/pairing/seating';
import { fullName } from '@chapter/domain/pnms/schema';
import { useMemo, useState } from 'react';
import { useRow } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { SearchField } from '@/ui/SearchField';
import { PlanMenu } from './PlanMenu';
import { PlanNotices } from './PlanNotices';
import { PlanSummary } from './PlanSummary';
import { SeatRow } from './SeatRow';
import { SeatSheet } from './SeatSheet';
import type { Desk } from './use-plan';
import { usePlanActions } from './use-plan-actions';
import { useSeats, type Seat } from './use-seats';

const SEARCH_FROM = 9;
const keyOf = ({ pnm }: Seat) => pnm.id;

export function PlanEditor({ event, desk }: { event: RushEvent; desk: Desk }) {
  const { draft } = desk;
  const actions = usePlanActions(event.id);
  const published = useRow('pairingPlans', event.id);
  const isLive = useMemo(
    () => !!published && !differsFromPublished(draft, published),
    [draft, published],
  );
  const [wanted, setRotation] = useState(1);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const rotation = Math.min(wanted, draft.settings.rotations);
  const seats = useSeats(desk, rotation);
  const chosen = seats.find((seat) => keyOf(seat) === chosenId);
  const searchable = seats.length >= SEARCH_FROM;
  const shown = useMemo(() => {
    const typed = searchable ? fold(query) : '';
    const names = ({ pnm, pair }: Seat) =>
      fold(`${fullName(pnm)} ${pair?.member.displayName ?? ''}`);
    return typed ? seats.filter((seat) => names(seat).includes(typed)) : seats;
  }, [seats, query, searchable]);

  const rotationChips = draft.settings.rotations > 1 && (
    <ChipRow>
      {rotationsUpTo(draft.settings.rotations).map((number) => (
        <Chip
          key={number}
          label={`Rotation ${number}`}
          selected={number === rotation}
          onPress={() => setRotation(number)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Page
      title="Pairing"
      subtitle={event.title}
      scroll={false}
      actions={<PlanMenu event={event} desk={desk} isPublished={!!published} />}
      toolbar={rotationChips}
      footer={
        <>
          {draft.canUndo && (
            <IconButton
              icon="arrow-undo-outline"
              label="Undo the last change"
              onPress={actions.undo}
            />
          )}
          <Button
            label={isLive ? 'Published' : published ? 'Publish changes' : 'Publish'}
            icon={isLive ? 'checkmark' : 'paper-plane-outline'}
            grow
            disabled={isLive || draft.pairs.length === 0}
            onPress={actions.publish}
          />
        </>
      }
    >
      <List
        items={shown}
        keyOf={keyOf}
        renderItem={(seat) => (
          <SeatRow seat={seat} onOpen={setChosenId} onLock={actions.toggleLock} />
        )}
        header={
          <>
            <PlanSummary draft={draft} seats={seats} />
            <PlanNotices event={event} desk={desk} />
            {searchable && (
              <SearchField
                initial={query}
                onSearch={setQuery}
                placeholder="Find a PNM or an active"
              />
            )}
          </>
        }
        empty={
          <EmptyState
            compact
            icon="search"
            title={seats.length > 0 ? 'Nobody by that name' : 'No PNMs in this plan'}
          />
        }
      />
      {chosen && <SeatSheet seat={chosen} desk={desk} onClose={() => setChosenId(undefined)} />}
    </Page>
  );
}
