import type { Chapter } from '../../chapters/schema';
import { DEFAULT_BID_STAGES, DEFAULT_PNM_STAGES } from '../../chapters/stages';
import type { RushEvent } from '../../events/schema';
import type { Member } from '../../members/schema';
import { createdPnm } from '../../pnms/edit';
import type { Pnm } from '../../pnms/schema';

export const AT = '2027-01-06T19:00:00.000Z';

export const aChapter = (): Chapter => ({
  id: 'chapter',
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
});

export const aMember = (id: string, interests: string[] = [], more?: Partial<Member>): Member => ({
  id,
  chapterId: 'chapter',
  userId: id,
  displayName: id,
  role: 'active',
  interests,
  hometown: null,
  major: null,
  joinedAt: AT,
  leftAt: null,
  ...more,
});

export const aPnm = (id: string, interests: string[] = [], more?: Partial<Pnm>): Pnm => ({
  ...createdPnm(
    { firstName: id, lastName: 'Stone' },
    { id, source: 'manual', createdBy: null, createdAt: AT },
    aChapter(),
  ),
  interests,
  ...more,
});

export const anEvent = (more?: Partial<RushEvent>): RushEvent => ({
  id: 'event',
  chapterId: 'chapter',
  title: 'Open house',
  type: 'open house',
  startAt: AT,
  endAt: '2027-01-06T21:00:00.000Z',
  location: '',
  description: '',
  hostIds: [],
  expectedPnmIds: [],
  capacity: null,
  ...more,
});
