import * as z from 'zod';
import { nullableLine, requiredLine } from '../common/fields';
import { interestEdits } from '../interests/schema';
import { collection } from '../sync/collection';
import { ROLES } from './roles';

export const member = z.object({
  id: z.string(),
  chapterId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  interests: z.array(z.string()),
  hometown: z.string().nullable(),
  major: z.string().nullable(),
  joinedAt: z.string(),
  /** A former member's row stays, so that their notes keep an author. */
  leftAt: z.string().nullable(),
});
export type Member = z.infer<typeof member>;

export const memberCollections = { members: collection('member', member) };

export const displayName = requiredLine('Name', 80);

export const memberEdit = z
  .object({
    role: z.enum(ROLES, 'Role must be admin, exec or active'),
    displayName,
    hometown: nullableLine('Hometown', 100),
    major: nullableLine('Major', 100),
    ...interestEdits,
  })
  .partial();

export const isCurrent = ({ leftAt }: Member): boolean => leftAt === null;

export const isLastAdmin = (subject: Member, members: readonly Member[]): boolean =>
  subject.role === 'admin' &&
  !members.some((other) => other.id !== subject.id && other.role === 'admin' && isCurrent(other));
