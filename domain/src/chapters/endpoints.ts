import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { member } from '../members/schema';
import { inviteCode } from './invite-code';
import { chapter, chapterFields } from './schema';
import { stageEdits } from './stages';

export const createChapter = endpoint({
  method: 'POST',
  path: '/chapters',
  summary: 'Create a chapter and become its admin',
  access: 'account',
  body: chapterFields,
  answer: chapter,
});

export const joinChapter = endpoint({
  method: 'POST',
  path: '/chapters/join',
  summary: 'Join a chapter as an active',
  access: 'account',
  body: z.object({ inviteCode }),
  answer: member,
});

export const editChapter = endpoint({
  method: 'PATCH',
  path: '/chapter',
  summary: "Edit the chapter's name, type, school or term",
  access: 'manageChapter',
  body: chapterFields.partial(),
  answer: chapter,
});

export const renewInviteCode = endpoint({
  method: 'POST',
  path: '/chapter/invite-code',
  summary: 'Replace the invite code',
  access: 'manageChapter',
  answer: chapter,
});

export const setPnmStages = endpoint({
  method: 'PUT',
  path: '/chapter/pnm-stages',
  summary: 'Add, rename, reorder or delete PNM stages',
  access: 'manageChapter',
  body: stageEdits,
  answer: chapter,
});

export const deleteChapter = endpoint({
  method: 'DELETE',
  path: '/chapter',
  summary: 'Delete the chapter and everything in it',
  access: 'manageChapter',
  answer: removed,
});
