import { line } from '../common/fields';

/** Leaves out 0, O, 1, I and L, which people misread. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;

export const inviteCode = line('Invite code', 40)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .length(INVITE_LENGTH, `An invite code has ${INVITE_LENGTH} characters`);
