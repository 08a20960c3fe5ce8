import { inPlay, peopleAt } from '@chapter/domain/matching/people';
import { useMemo } from 'react';
import { useRow, useRowsBy } from '@/data/hooks';
import { Notice } from '@/ui/Notice';
import { ActiveRanking } from './ActiveRanking';
import { GroupList, headcount } from './GroupList';
import { EventSubject } from './Subject';
import { usePeople } from './use-people';

/** The ranking or the groups, for one event's people or the whole chapter. */
export function Crowd({ view, eventId }: { view: 'actives' | 'groups'; eventId?: string }) {
  const chapter = usePeople();
  const event = useRow('events', eventId);
  const [rsvps, attendance] = [
    useRowsBy('rsvps', 'eventId', event?.id),
    useRowsBy('attendance', 'eventId', event?.id),
  ];
  const people = useMemo(
    () =>
      event
        ? peopleAt(event, { ...chapter, rsvps, attendance })
        : { ...inPlay(chapter), allMembers: false, allPnms: false },
    [event, chapter, rsvps, attendance],
  );
  const unlisted = [
    people.allPnms && 'No PNMs are listed for this event yet, so all are counted.',
    people.allMembers && 'No actives are going yet, so all are counted.',
  ].filter(Boolean);

  const header = (
    <>
      <EventSubject event={event} headcount={headcount(people)} />
      {unlisted.length > 0 && <Notice message={unlisted.join(' ')} />}
    </>
  );
  return view === 'groups' ? (
    <GroupList people={people} header={header} eventId={event?.id} />
  ) : (
    <ActiveRanking people={people} header={header} />
  );
}
