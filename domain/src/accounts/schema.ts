import * as z from 'zod';
import { email } from '../common/fields';
import { displayName } from '../members/schema';

export const user = z.object({ id: z.string(), email: z.string(), displayName: z.string() });
export type User = z.infer<typeof user>;

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const typedPassword = z
  .string('Password is required')
  .min(1, 'Password is required')
  .max(200, 'A password can have at most 200 characters');

export const newPassword = typedPassword.min(8, 'Use at least 8 characters');

export const credentials = z.object({ email, password: typedPassword });

export const registration = z.object({ displayName, email, password: newPassword });

export const sessionToken = z.object({ refreshToken: z.string().max(200) });
