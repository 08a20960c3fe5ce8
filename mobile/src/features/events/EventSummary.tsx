import { phaseOf } from '@chapter/domain/events/schedule';
import { overlaps, type RushEvent } from '@chapter/domain/events/schema';
import { memo } from 'react';
import { useMe, useRowsBy } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { formatHours, joinFacts, plural } from '@/ui/format';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { dayAround, isoOf } from './days';
import { TYPE_LOOKS } from './looks';

interface EventSummaryProps {
  event: RushEvent;
  now: number;
  selected: boolean;
  onOpen(event: RushEvent): void;
}

export const EventSummary = memo(function EventSummary(props: EventSummaryProps) {
  const { event, now, selected, onOpen } = props;
  const { navigate } = useNavigator();
  const me = useMe();
  const going = useRowsBy('rsvps', 'eventId', event.id).filter((reply) => reply.going);
  const came = useRowsBy('attendance', 'eventId', event.id).length;
  const { label, hue } = TYPE_LOOKS[event.type];
  const expected = event.expectedPnmIds.length;
  const people = joinFacts(
    came > 0 && `${came} checked in`,
    expected > 0 && `${plural(expected, 'PNM')} expected`,
    going.length > 0 && `${plural(going.length, 'active')} going`,
  );
  const myPart = event.hostIds.includes(me.id)
    ? "You're a host"
    : going.some(({ memberId }) => memberId === me.id) && "You're going";

  return (
    <Card
      stripe={hue}
      selected={selected}
      onPress={() => onOpen(event)}
      footer={
        overlaps(event, dayAround(now)) && (
          <Button
            label="Check in"
            spokenLabel={`Check in at ${event.title}`}
            icon="enter-outline"
            small
            onPress={() => navigate('Door', { eventId: event.id })}
          />
        )
      }
    >
      <Inline align="flex-start">
        <Stack grow>
          <Text variant="heading" numberOfLines={2}>
            {event.title}
          </Text>
        </Stack>
        {phaseOf(event, isoOf(now)) === 'on' ? (
          <Pill label="On now" hue="green" />
        ) : (
          <Pill label={label} hue={hue} />
        )}
      </Inline>
      <Stack gap="xs">
        <Meta icon="time-outline" text={formatHours(event.startAt, event.endAt)} />
        {event.location ? <Meta icon="location-outline" text={event.location} /> : null}
        {people ? <Meta icon="people-outline" text={people} lines={2} /> : null}
        {myPart ? <Meta icon="checkmark-circle-outline" text={myPart} hue="green" /> : null}
      </Stack>
    </Card>
  );
});
