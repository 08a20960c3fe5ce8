import { onlyMatch } from '@chapter/domain/attendance/door';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useMemo, useRef, useState } from 'react';
import { useCan, useRow } from '@/data/hooks';
import { EventGone } from '@/features/events/EventGone';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { IconButton } from '@/ui/IconButton';
import { Page } from '@/ui/Page';
import { QueryField } from '@/ui/QueryField';
import type { SearchHandle } from '@/ui/SearchField';
import { useSteady } from '@/ui/use-steady';
import { DoorList } from './DoorList';
import { DoorTally } from './DoorTally';
import { LatestArrival } from './LatestArrival';
import { useDoor } from './use-door';
import { useGuestList } from './use-guest-list';
import { useLookup } from './use-lookup';
import { WalkIn } from './WalkIn';

export function Door({ params }: ScreenProps<'Door'>) {
  const event = useRow('events', params.eventId);
  return event ? <OpenDoor event={event} /> : <EventGone />;
}

function OpenDoor({ event }: { event: RushEvent }) {
  const { navigate } = useNavigator();
  const canAdd = useCan('managePnms');
  const field = useRef<SearchHandle>(null);
  const door = useDoor(event.id, field);
  const guests = useGuestList(event);
  const { lookUp, read, index } = useLookup(guests);
  const [query, setQuery] = useState('');
  const match = useMemo(() => (query ? lookUp(query) : null), [query, lookUp]);
  // The screen may be a key behind the field, so what acts on the typed text reads it afresh.
  const typed = () => field.current?.query() ?? '';

  const checkInOnlyMatch = useSteady(() => {
    const only = onlyMatch(guests, typed(), lookUp(typed()).alike);
    if (only) void door.checkIn(only, guests.checkIns.has(only.id));
  });

  const actions = useMemo(
    () =>
      canAdd && (
        <IconButton
          icon="camera-outline"
          label="Take missing photos"
          onPress={() => navigate('PhotoQueue', { eventId: event.id })}
        />
      ),
    [canAdd, navigate, event.id],
  );

  const latest = door.latest && guests.checkIns.get(door.latest.pnmId);
  const footer =
    canAdd && match?.reading.firstName ? (
      <WalkIn
        reading={match.reading}
        readAfresh={() => read(typed())}
        index={index}
        isLikely={match.found.length === 0}
        onAdd={door.addAndCheckIn}
      />
    ) : (
      latest && (
        <LatestArrival
          record={latest}
          remark={door.latest?.remark}
          onUndo={(pnm) => {
            field.current?.focus();
            return door.undo(pnm);
          }}
        />
      )
    );

  return (
    <Page
      title="Check-in"
      subtitle={event.title}
      scroll={false}
      actions={actions}
      toolbar={
        <>
          <DoorTally event={event} guests={guests} />
          <QueryField
            ref={field}
            autoFocus
            placeholder="Name, number or phone"
            onSearch={setQuery}
            onSubmit={checkInOnlyMatch}
          />
        </>
      }
      footer={footer}
    >
      <DoorList
        eventId={event.id}
        guests={guests}
        query={query}
        found={match?.found ?? null}
        onCheckIn={door.checkIn}
        onUndo={door.undo}
      />
    </Page>
  );
}
