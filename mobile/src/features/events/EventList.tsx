import { groupBy } from '@chapter/domain/common/lists';
import { byStart, eventsIn, type EventView } from '@chapter/domain/events/schedule';
import { EVENT_TYPES, overlaps, type Period, type RushEvent } from '@chapter/domain/events/schema';
import { useState } from 'react';
import { useCan, useMe, useRows, useRowsBy } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { useOpenItem } from '@/navigation/use-open-item';
import { ActionSheet } from '@/ui/ActionSheet';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { formatDay, formatLongDay } from '@/ui/format';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { SplitView } from '@/ui/SplitView';
import { useNow } from '@/ui/use-now';
import { isoOf } from './days';
import { EventDetails } from './EventPage';
import { EventSummary } from './EventSummary';
import { TYPE_LOOKS } from './looks';
import { WeekStrip } from './WeekStrip';

const VIEWS: { view: EventView; label: string; nothing: string }[] = [
  { view: 'upcoming', label: 'Upcoming', nothing: 'Earlier events are under Past.' },
  { view: 'mine', label: 'Mine', nothing: 'Events that you host or are going to show here.' },
  { view: 'past', label: 'Past', nothing: 'Events move here once they end.' },
];

const idOf = ({ id }: RushEvent) => id;

export function EventList({ params }: ScreenProps<'Events'>) {
  const { navigate } = useNavigator();
  const { openId, open, close } = useOpenItem('Event', params.open);
  const canPlan = useCan('manageEvents');
  const me = useMe();
  const now = useNow();
  const all = useRows('events');
  const replies = useRowsBy('rsvps', 'memberId', me.id);
  const [view, setView] = useState<EventView>('upcoming');
  const [day, setDay] = useState<Period | null>(null);
  const [type, setType] = useState<RushEvent['type']>();
  const [choosingType, setChoosingType] = useState(false);

  const events = all.filter((event) => !type || event.type === type);
  const goingTo = new Set(replies.filter(({ going }) => going).map(({ eventId }) => eventId));
  const shown = day
    ? events.filter((event) => overlaps(event, day)).sort(byStart)
    : eventsIn(view, events, { now: isoOf(now), memberId: me.id, goingTo });
  const days = groupBy(shown, ({ startAt }) => formatDay(startAt, now));
  const opened = all.find(({ id }) => id === openId);

  function whyEmpty() {
    if (all.length === 0) {
      const message = canPlan
        ? 'Plan one, and the whole chapter sees it.'
        : 'They show here as soon as an exec plans one.';
      return { title: 'No events yet', message };
    }
    if (type)
      return { title: 'Nothing of that type', message: 'Try another type, or all of them.' };
    if (day) return { title: 'Nothing that day', message: `${formatLongDay(day.from)} is free.` };
    return { title: 'No events here', message: VIEWS.find((each) => each.view === view)?.nothing };
  }

  const toolbar = (
    <>
      <WeekStrip events={events} now={now} chosen={day} onChoose={setDay} />
      <ChipRow>
        {VIEWS.map((each) => (
          <Chip
            key={each.view}
            label={each.label}
            selected={!day && view === each.view}
            onPress={() => {
              setDay(null);
              setView(each.view);
            }}
          />
        ))}
        <Chip
          dropdown
          label={type ? TYPE_LOOKS[type].label : 'Type'}
          selected={Boolean(type)}
          onPress={() => setChoosingType(true)}
        />
      </ChipRow>
    </>
  );

  const list = (
    <Page
      title="Events"
      scroll={false}
      toolbar={toolbar}
      fab={canPlan && <Fab label="Plan an event" onPress={() => navigate('EditEvent')} />}
    >
      <List
        sections={[...days].map(([title, items]) => ({ title, items }))}
        keyOf={idOf}
        renderItem={(event) => (
          <EventSummary event={event} now={now} selected={event === opened} onOpen={open} />
        )}
        empty={<EmptyState icon="calendar-outline" {...whyEmpty()} />}
      />
      <ActionSheet
        visible={choosingType}
        title="Type of event"
        onClose={() => setChoosingType(false)}
        actions={[
          {
            label: 'All types',
            icon: 'apps-outline',
            selected: !type,
            onPress: () => setType(undefined),
          },
          ...EVENT_TYPES.map((each) => ({
            ...TYPE_LOOKS[each],
            selected: each === type,
            onPress: () => setType(each),
          })),
        ]}
      />
    </Page>
  );

  return (
    <SplitView
      list={list}
      detail={opened && <EventDetails key={opened.id} event={opened} onDeleted={close} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title="Choose an event"
          message="Its guests and tasks show here."
        />
      }
    />
  );
}
