import { findAtDoor, onlyMatch } from '@chapter/domain/attendance/door';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useCallback, useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useCan, useRow } from '@/data/hooks';
import { EventGone } from '@/features/events/EventGone';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { IconButton } from '@/ui/IconButton';
import { Page } from '@/ui/Page';
import { SearchField } from '@/ui/SearchField';
import { DoorList } from './DoorList';
import { DoorTally } from './DoorTally';
import { LatestArrival } from './LatestArrival';
import { useAfterTyping } from './use-after-typing';
import { useDoor } from './use-door';
import { useGuestList } from './use-guest-list';
import { useWalkIn } from './use-walk-in';
import { WalkIn } from './WalkIn';

export function Door({ params }: ScreenProps<'Door'>) {
  const event = useRow('events', params.eventId);
  return event ? <OpenDoor event={event} /> : <EventGone />;
}

function OpenDoor({ event }: { event: RushEvent }) {
  const { navigate } = useNavigator();
  const canAdd = useCan('managePnms');
  const field = useRef<TextInput>(null);
  const focus = useCallback(() => field.current?.focus(), []);
  const door = useDoor(event.id, focus);
  const guests = useGuestList(event);

  const typed = door.typed.trim();
  const { reading, alike, index } = useWalkIn(typed);
  const found = useMemo(
    () => (typed ? findAtDoor(guests, typed, alike) : null),
    [guests, typed, alike],
  );
  // The letter appears first and the rows follow, so a slow phone never drops a keystroke.
  const listed = useAfterTyping(found);

  function checkInOnlyMatch() {
    const only = onlyMatch(guests, typed, alike);
    if (only) void door.checkIn(only, guests.checkIns.has(only.id));
  }

  const latest = door.latest && guests.checkIns.get(door.latest.pnmId);
  const footer =
    canAdd && reading.firstName ? (
      <WalkIn
        reading={reading}
        index={index}
        isLikely={found?.length === 0}
        onAdd={door.addAndCheckIn}
      />
    ) : (
      latest && (
        <LatestArrival
          record={latest}
          remark={door.latest?.remark}
          onUndo={(pnm) => {
            focus();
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
      actions={
        canAdd && (
          <IconButton
            icon="camera-outline"
            label="Take missing photos"
            onPress={() => navigate('PhotoQueue', { eventId: event.id })}
          />
        )
      }
      toolbar={
        <>
          <DoorTally event={event} guests={guests} />
          <SearchField
            ref={field}
            autoFocus
            placeholder="Name, number or phone"
            value={door.typed}
            onChangeText={door.type}
            onSubmit={checkInOnlyMatch}
          />
        </>
      }
      footer={footer}
    >
      <DoorList
        eventId={event.id}
        guests={guests}
        found={listed}
        onCheckIn={door.checkIn}
        onUndo={door.undo}
      />
    </Page>
  );
}
