import type { RushEvent } from '@chapter/domain/events/schema';
import type { ReactNode } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { formatSpan, joinFacts } from '@/ui/format';
import { Row } from '@/ui/Row';
import { TYPE_LOOKS } from './looks';

interface EventLineProps {
  event: RushEvent;
  /** Controls, in place of the chevron. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A compact card that opens the event. */
export function EventLine({ event, trailing, children }: EventLineProps) {
  const { navigate } = useNavigator();
  return (
    <Row
      compact
      stripe={TYPE_LOOKS[event.type].hue}
      title={event.title}
      subtitle={joinFacts(formatSpan(event.startAt, event.endAt), event.location)}
      chevron={!trailing}
      trailing={trailing}
      onPress={() => navigate('Event', { id: event.id })}
    >
      {children}
    </Row>
  );
}
