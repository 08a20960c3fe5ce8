import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { pnm } from '../pnms/schema';
import { PHOTO_SIZES } from './photo';

export const setPhoto = endpoint({
  method: 'PUT',
  path: '/pnms/:id/photo',
  summary: "Set a PNM's photo. The body is the JPEG, PNG or WebP file itself",
  access: 'managePnms',
  answer: pnm,
});

export const removePhoto = endpoint({
  method: 'DELETE',
  path: '/pnms/:id/photo',
  summary: "Remove a PNM's photo",
  access: 'managePnms',
  answer: pnm,
});

export const getPhoto = endpoint({
  method: 'GET',
  path: '/photos/:id',
  summary: "Download the JPEG at a PNM's photoUrl, or its square thumbnail",
  access: 'view',
  query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
  answer: z.unknown(),
});
