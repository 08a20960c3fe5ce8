import type { EventPhase } from '@chapter/domain/events/schedule';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useState } from 'react';
import { Card } from '@/ui/Card';
import { FactRow } from '@/ui/FactRow';
import { formatNames, formatSpan, joinFacts, plural } from '@/ui/format';
import { Pill } from '@/ui/Pill';
import { TYPE_LOOKS } from './looks';
import { useMemberNames } from './people';

const HOSTS_AT_FIRST = 3;

export function EventFacts({ event, phase }: { event: RushEvent; phase: EventPhase }) {
  const { label, ...look } = TYPE_LOOKS[event.type];
  const hosts = useMemberNames(event.hostIds);
  const [allHosts, setAllHosts] = useState(false);
  const room = event.capacity !== null && `room for ${plural(event.capacity, 'PNM')}`;
  return (
    <Card rows>
      <FactRow
        {...look}
        label="Type"
        value={joinFacts(label, room)}
        trailing={
          phase !== 'upcoming' &&
          (phase === 'on' ? <Pill label="On now" hue="green" /> : <Pill label="Ended" />)
        }
      />
      <FactRow icon="time-outline" label="When" value={formatSpan(event.startAt, event.endAt)} />
      {event.location ? (
        <FactRow icon="location-outline" label="Where" value={event.location} />
      ) : null}
      {hosts.length > 0 && (
        <FactRow
          icon="star-outline"
          label="Hosts"
          value={formatNames(hosts, allHosts ? hosts.length : HOSTS_AT_FIRST)}
          onPress={hosts.length > HOSTS_AT_FIRST ? () => setAllHosts(!allHosts) : undefined}
        />
      )}
      {event.description ? (
        <FactRow icon="document-text-outline" label="About" value={event.description} />
      ) : null}
    </Card>
  );
}
