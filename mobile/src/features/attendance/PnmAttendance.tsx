import type { Attendance } from '@chapter/domain/attendance/schema';
import { byStart } from '@chapter/domain/events/schedule';
import type { RushEvent } from '@chapter/domain/events/schema';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useClient, useIsPending, useRowsBy, useTable } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import { EventLine } from '@/features/events/EventLine';
import { useEventChoices } from '@/features/events/use-event-choices';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';
import { PendingMark } from '@/ui/PendingMark';
import { PickerSheet } from '@/ui/PickerSheet';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function PnmAttendance({ pnm }: { pnm: Pnm }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const events = useTable('events');
  const records = useRowsBy('attendance', 'pnmId', pnm.id);
  const attended = new Set(records.map(({ eventId }) => eventId));
  const choices = useEventChoices('started').filter(({ id }) => !attended.has(id));
  const [marking, setMarking] = useState(false);

  const visits = records
    .flatMap((record) => {
      const event = events.get(record.eventId);
      return event ? [{ record, event }] : [];
    })
    .sort((a, b) => byStart(b.event, a.event));

  function mark(eventId: string, came: boolean) {
    const send = (present: boolean) =>
      client.queue(present ? 'checkIn' : 'undoCheckIn', { eventId, pnmId: pnm.id });
    haptic(came ? 'success' : 'tap');
    return attempt(() => send(came), came ? 'Attendance marked' : 'Attendance removed', {
      undo: () => send(!came),
    });
  }

  return (
    <Section
      title="Events attended"
      icon="calendar-outline"
      count={visits.length}
      link={
        choices.length > 0
          ? { label: 'Mark attendance', onPress: () => setMarking(true) }
          : undefined
      }
    >
      {visits.map(({ record, event }) => (
        <Visit
          key={event.id}
          record={record}
          event={event}
          onRemove={() => mark(event.id, false)}
        />
      ))}
      {visits.length === 0 && (
        <Text variant="secondary">{pnm.firstName} has not been to an event yet.</Text>
      )}
      <PickerSheet
        visible={marking}
        title={`Where was ${pnm.firstName}?`}
        items={choices}
        onPick={([eventId]) => eventId && mark(eventId, true)}
        onClose={() => setMarking(false)}
      />
    </Section>
  );
}

function Visit({
  record,
  event,
  onRemove,
}: {
  record: Attendance;
  event: RushEvent;
  onRemove(): unknown;
}) {
  const isPending = useIsPending('attendance', record.id);
  return (
    <EventLine
      event={event}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          color="muted"
          label={`Remove attendance at ${event.title}`}
          onPress={onRemove}
        />
      }
    >
      {isPending && <PendingMark />}
    </EventLine>
  );
}
