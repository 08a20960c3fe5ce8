import { phaseOf } from '@chapter/domain/events/schedule';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useCan, useRow } from '@/data/hooks';
import { EventPairing } from '@/features/pairing/EventPairing';
import { YourPnms } from '@/features/pairing/YourPnms';
import { LinkedTasks } from '@/features/tasks/LinkedTasks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';
import { Row } from '@/ui/Row';
import { useNow } from '@/ui/use-now';
import { isoOf } from './days';
import { EventActions } from './EventActions';
import { EventFacts } from './EventFacts';
import { EventGone } from './EventGone';
import { EventGuests } from './EventGuests';
import { EventReplies } from './EventReplies';

export function EventPage({ params }: ScreenProps<'Event'>) {
  const { goBack } = useNavigator();
  const event = useRow('events', params.id);
  return event ? <EventDetails event={event} onDeleted={goBack} /> : <EventGone />;
}

export function EventDetails({ event, onDeleted }: { event: RushEvent; onDeleted(): void }) {
  const { navigate } = useNavigator();
  const canManage = useCan('manageEvents');
  const phase = phaseOf(event, isoOf(useNow()));
  const eventId = event.id;

  return (
    <Page
      title={event.title}
      actions={canManage && <EventActions event={event} onDeleted={onDeleted} />}
      footer={
        <Button
          label="Open check-in"
          icon="enter-outline"
          variant={phase === 'over' ? 'outline' : 'primary'}
          grow
          onPress={() => navigate('Door', { eventId })}
        />
      }
    >
      <EventFacts event={event} phase={phase} />
      <YourPnms eventId={eventId} />
      {phase !== 'over' && <EventReplies event={event} open />}
      <EventGuests event={event} phase={phase} />
      <Row
        card
        chevron
        icon="sparkles-outline"
        hue="violet"
        title="Shared interests"
        subtitle="Which actives and PNMs here have something in common"
        onPress={() => navigate('Matching', { eventId })}
      />
      <EventPairing event={event} />
      <LinkedTasks eventId={eventId} />
      {phase === 'over' && <EventReplies event={event} open={false} />}
    </Page>
  );
}
