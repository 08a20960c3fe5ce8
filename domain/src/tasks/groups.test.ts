import { expect, test } from 'vitest';
import { groupTasks } from './groups';

const at = (time) => `2027-01-${time}:00.000Z`;
const task = (id, dueAt, doneAt = null) => ({
  id,
  dueAt,
  doneAt,
  status: doneAt ? 'done' : 'open',
  createdAt: at('01T00:00'),
});

test("tasks are grouped by the device's day, the most urgent first", () => {
  // Noon on 6 January in Chicago, where the day ends at 06:00 UTC.
  const clock = { now: at('06T18:00'), tomorrow: at('07T06:00') };
  const groups = groupTasks(
    [
      task('whenever', null),
      task('midnight', at('07T06:00')),
      task('tonight', at('07T05:30')),
      task('this morning', at('06T15:00')),
      task('done first', at('02T00:00'), at('03T00:00')),
      task('done last', at('04T00:00'), at('05T00:00')),
    ],
    clock,
  );
  expect(groups).toMatchObject({
    overdue: [{ id: 'this morning' }],
    today: [{ id: 'tonight' }],
    later: [{ id: 'midnight' }, { id: 'whenever' }],
    done: [{ id: 'done last' }, { id: 'done first' }],
  });
});
