import type { Attendance } from '@chapter/domain/attendance/schema';
import { aChapter, aMember, anEvent, aPnm, AT } from '@chapter/domain/matching/testing/people';
import type { Note } from '@chapter/domain/notes/schema';
import type { Task } from '@chapter/domain/tasks/schema';

export const MY_ID = 'me';

let made = 0;
export const sampleId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

/** A builder of whole rows, from the few fields that a test cares about. */
const sample =
  <Row>(defaults: () => Row) =>
  (fields: Partial<Row> = {}): Row => ({ ...defaults(), ...fields });

export const sampleChapter = sample(aChapter);

export const sampleMember = sample(() =>
  aMember(sampleId(), [], { userId: sampleId(), displayName: 'Morgan Hale' }),
);

export const samplePnm = sample(() =>
  aPnm(sampleId(), [], { firstName: 'Jamie', lastName: 'Rivers', createdBy: MY_ID }),
);

export const sampleNote = sample<Note>(() => ({
  id: sampleId(),
  pnmId: '',
  authorId: MY_ID,
  text: 'Easy to talk to',
  rating: null,
  suggestedInterests: [],
  createdAt: AT,
}));

export const sampleEvent = sample(() => anEvent({ id: sampleId() }));

export const sampleAttendance = sample<Attendance>(() => ({
  id: sampleId(),
  eventId: '',
  pnmId: '',
  checkedInBy: MY_ID,
  checkedInAt: AT,
}));

export const sampleTask = sample<Task>(() => ({
  id: sampleId(),
  chapterId: aChapter().id,
  title: 'Print name tags',
  dueAt: null,
  assigneeIds: [MY_ID],
  eventId: null,
  pnmId: null,
  status: 'open',
  createdBy: MY_ID,
  createdAt: AT,
  doneAt: null,
}));
