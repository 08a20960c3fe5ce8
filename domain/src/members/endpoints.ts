import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { member, memberEdit } from './schema';

export const listMembers = endpoint({
  method: 'GET',
  path: '/members',
  summary: 'List the current members',
  access: 'view',
  answer: z.array(member),
});

export const editMember = endpoint({
  method: 'PATCH',
  path: '/members/:id',
  summary: 'Edit your profile or, as an admin, any profile or role',
  access: 'editOwnProfile',
  body: memberEdit,
  answer: member,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/members/:id',
  summary: 'Leave the chapter or, as an admin, remove a member and replace the invite code',
  access: 'editOwnProfile',
  answer: removed,
});
