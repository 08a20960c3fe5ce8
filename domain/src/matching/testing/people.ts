import type { RushEvent } from '../../events/schema';
import type { Member } from '../../members/schema';
import type { Pnm } from '../../pnms/schema';

const AT = '2027-01-06T19:00:00.000Z';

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
  id,
  chapterId: 'chapter',
  firstName: id,
  lastName: 'Stone',
  phone: null,
  email: null,
  hometown: null,
  major: null,
  gradYear: null,
  gpa: null,
  interests,
  tags: [],
  details: [],
  pnmNumber: null,
  pointPersonId: null,
  photoUrl: null,
  stage: 'New',
  bidStage: 'Not offered',
  avgRating: null,
  aiRank: null,
  aiReason: null,
  source: 'manual',
  formerIds: [],
  createdBy: null,
  createdAt: AT,
  updatedAt: AT,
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
