import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { chapter } from '../chapters/schema';
import { member } from '../members/schema';
import { credentials, registration, sessionToken, tokens, user } from './schema';

export const register = endpoint({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account and sign in',
  access: 'public',
  body: registration,
  answer: tokens,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with email and password',
  access: 'public',
  body: credentials,
  answer: tokens,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Get a new access token; the refresh token stays the same',
  access: 'public',
  body: sessionToken,
  answer: tokens,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End a session',
  access: 'public',
  body: sessionToken,
  answer: z.object({}),
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user, with their membership if they have one',
  access: 'account',
  answer: z.object({ user, member: member.nullable(), chapter: chapter.nullable() }),
});
