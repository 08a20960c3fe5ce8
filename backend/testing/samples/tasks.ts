import { EVERY_ROLE, EXECS, type Sample } from '../sample';

const myTask =
  (body?) =>
  async ({ addTask }, me) => ({ ids: [(await addTask({ assigneeIds: [me.id] })).id], body });

export const samples: Sample[] = [
  { route: 'GET /tasks', roles: EVERY_ROLE },
  {
    route: 'POST /tasks',
    roles: EXECS,
    call: async ({ addEvent }) => ({ body: { title: 'Buy ice', eventId: (await addEvent()).id } }),
  },
  {
    route: 'PATCH /tasks/:id',
    note: 'completing own',
    roles: EVERY_ROLE,
    call: myTask({ status: 'done' }),
  },
  {
    route: 'PATCH /tasks/:id',
    note: "completing another's",
    roles: EXECS,
    call: async ({ addTask }) => ({ ids: [(await addTask()).id], body: { status: 'done' } }),
  },
  {
    route: 'PATCH /tasks/:id',
    note: 'editing',
    roles: EXECS,
    call: myTask({ title: 'Buy more ice' }),
  },
  { route: 'DELETE /tasks/:id', roles: EXECS, call: myTask() },
];
