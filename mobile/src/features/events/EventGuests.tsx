import { withoutNote, type GuestList } from '@chapter/domain/attendance/door';
import { overCapacity, type EventPhase } from '@chapter/domain/events/schedule';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useCan, useRows } from '@/data/hooks';
import { useGuestList } from '@/features/attendance/use-guest-list';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { ExpectedTools } from './ExpectedTools';
import { GuestGroup } from './GuestGroup';

/** Before the event who is expected; from then on who came, who didn't and who needs a note. */
export function EventGuests({ event, phase }: { event: RushEvent; phase: EventPhase }) {
  const canManage = useCan('manageEvents');
  const guests = useGuestList(event);
  const { expected, arrived, waiting } = guests;

  if (phase === 'over') {
    return (
      <>
        <GuestGroup title="Came" icon="checkmark-done-outline" hue="green" pnms={arrived}>
          {arrived.length === 0 && (
            <Text variant="secondary">Nobody was checked in. You can still do that now.</Text>
          )}
        </GuestGroup>
        <NoNoteYet event={event} guests={guests} />
        <GuestGroup title="Didn't come" icon="close-outline" hue="gray" pnms={waiting} />
      </>
    );
  }

  const tooMany = overCapacity(event, waiting.length + arrived.length);
  return (
    <>
      {tooMany > 0 && (
        <Notice
          tone="warning"
          title={`${tooMany} over capacity`}
          message="More PNMs are expected or here than there is room for. Everyone can still check in."
        />
      )}
      <GuestGroup title="Checked in" icon="checkmark-done-outline" hue="green" pnms={arrived} />
      <GuestGroup title="Expected PNMs" icon="list-outline" pnms={expected}>
        {expected.length === 0 && (
          <Text variant="secondary">No list yet. Any PNM can be checked in at the door.</Text>
        )}
        {canManage && <ExpectedTools event={event} />}
      </GuestGroup>
    </>
  );
}

/** Apart, so that a note about anyone redraws only this group. */
function NoNoteYet({ event, guests }: { event: RushEvent; guests: GuestList }) {
  const pnms = withoutNote(event, guests, useRows('notes'));
  return <GuestGroup title="No note yet" icon="create-outline" hue="orange" pnms={pnms} />;
}
