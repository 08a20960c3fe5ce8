import type { Attendance } from '@chapter/domain/attendance/schema';
import type { Chapter } from '@chapter/domain/chapters/schema';
import { DEFAULT_BID_STAGES, DEFAULT_PNM_STAGES } from '@chapter/domain/chapters/stages';
import type { RushEvent } from '@chapter/domain/events/schema';
import type { Member } from '@chapter/domain/members/schema';
import type { Note } from '@chapter/domain/notes/schema';
import { createdPnm } from '@chapter/domain/pnms/edit';
import type { Pnm } from '@chapter/domain/pnms/schema';
import type { Task } from '@chapter/domain/tasks/schema';

export const MY_ID = 'me';
const AT = '2027-01-06T19:00:00.000Z';
const chapterId = 'chapter';

let made = 0;
export const sampleId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

/** A builder of whole rows, from the few fields that a test cares about. */
const sample =
  <Row>(defaults: () => Row) =>
  (fields: Partial<Row> = {}): Row => ({ ...defaults(), ...fields });

export const sampleChapter = sample<Chapter>(() => ({
  id: chapterId,
  name: 'Alpha Test',
  orgType: 'sorority',
  school: 'Example University',
  term: 'Spring 2027',
  inviteCode: 'ABCDEF',
  pnmStages: [...DEFAULT_PNM_STAGES],
  bidStages: [...DEFAULT_BID_STAGES],
  offeredStage: 'Offered',
  acceptedStage: 'Accepted',
  interestMerges: [],
  createdAt: AT,
}));

export const sampleMember = sample<Member>(() => ({
  id: sampleId(),
  chapterId,
  userId: sampleId(),
  displayName: 'Morgan Hale',
  role: 'active',
  interests: [],
  hometown: null,
  major: null,
  joinedAt: AT,
  leftAt: null,
}));

export const samplePnm = sample<Pnm>(() =>
  createdPnm(
    { firstName: 'Jamie', lastName: 'Rivers' },
    { id: sampleId(), source: 'manual', createdBy: MY_ID, createdAt: AT },
    sampleChapter(),
  ),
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

export const sampleEvent = sample<RushEvent>(() => ({
  id: sampleId(),
  chapterId,
  title: 'Open house',
  type: 'open house',
  startAt: AT,
  endAt: '2027-01-06T21:00:00.000Z',
  location: '',
  description: '',
  hostIds: [],
  expectedPnmIds: [],
  capacity: null,
}));

export const sampleAttendance = sample<Attendance>(() => ({
  id: sampleId(),
  eventId: '',
  pnmId: '',
  checkedInBy: MY_ID,
  checkedInAt: AT,
}));

export const sampleTask = sample<Task>(() => ({
  id: sampleId(),
  chapterId,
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
