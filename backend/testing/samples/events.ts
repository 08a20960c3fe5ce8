import { EVERY_ROLE, EXECS, type Sample } from '../sample';

const anEvent =
  (body?) =>
  async ({ addEvent }) => ({ ids: [(await addEvent()).id], body });

async function checkedIn({ addEvent, addPnm, addTask, admin }) {
  const [{ id: eventId }, { id: pnmId }] = [await addEvent(), await addPnm()];
  await Promise.all([
    admin.post('/attendance', { eventId, pnmId }),
    admin.put(`/events/${eventId}/rsvp`, { going: true }),
    addTask({ eventId }),
  ]);
  return { ids: [eventId, pnmId] };
}

export const samples: Sample[] = [
  { route: 'GET /events', roles: EVERY_ROLE },
  { route: 'GET /events/:id', roles: EVERY_ROLE, call: anEvent() },
  {
    route: 'POST /events',
    roles: EXECS,
    call: ({ active }) => ({
      body: {
        title: 'Taco night',
        type: 'social',
        startAt: '2027-01-08T20:30:00-05:00',
        endAt: '2027-01-09T00:30:00-05:00',
        hostIds: [active.id],
      },
    }),
  },
  { route: 'PATCH /events/:id', roles: EXECS, call: anEvent({ capacity: 40 }) },
  { route: 'DELETE /events/:id', roles: EXECS, call: checkedIn },
  { route: 'PUT /events/:id/rsvp', roles: EVERY_ROLE, call: anEvent({ going: true }) },
  { route: 'GET /events/:id/attendance', roles: EVERY_ROLE, call: checkedIn },
  {
    route: 'POST /attendance',
    roles: EVERY_ROLE,
    call: async ({ addEvent, addPnm }) => ({
      body: { eventId: (await addEvent()).id, pnmId: (await addPnm()).id },
    }),
  },
  { route: 'DELETE /events/:id/attendance/:pnmId', roles: EVERY_ROLE, call: checkedIn },
];
