import { byStart, phaseOf } from '@chapter/domain/events/schedule';
import { useCan, useRows } from '@/data/hooks';
import { isoOf } from '@/features/events/days';
import { EventLine } from '@/features/events/EventLine';
import { useNavigator } from '@/navigation/use-navigator';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

const SHOWN = 6;

export function UpcomingEvents({ now }: { now: number }) {
  const { navigate } = useNavigator();
  const canPlan = useCan('manageEvents');
  const time = isoOf(now);
  const upcoming = useRows('events')
    .filter((event) => phaseOf(event, time) !== 'over')
    .sort(byStart);

  return (
    <Section
      title="Coming up"
      icon="calendar"
      link={{ label: 'See all', onPress: () => navigate('Events') }}
    >
      {upcoming.slice(0, SHOWN).map((event) => (
        <EventLine key={event.id} event={event} />
      ))}
      {upcoming.length === 0 && (
        <Row
          card
          icon="calendar-outline"
          title="Nothing is planned"
          subtitle={canPlan ? 'Plan an event' : 'Events show up here once your execs plan them.'}
          chevron={canPlan}
          onPress={canPlan ? () => navigate('EditEvent') : undefined}
        />
      )}
    </Section>
  );
}
