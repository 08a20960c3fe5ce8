import * as z from 'zod';
import { newPassword, tokens } from '../accounts/schema';
import { endpoint } from '../api/endpoint';
import { line } from '../common/fields';

const secret = line('The code', 200);
const done = z.object({});

/** Blank for an account that has only ever signed in through a provider. */
const currentPassword = z.string().max(200).default('');

export const listProviders = endpoint({
  method: 'GET',
  path: '/auth/providers',
  summary: 'The social sign-in providers that the operator has set up',
  access: 'public',
  answer: z.array(z.object({ id: z.string(), label: z.string() })),
});

export const startSocialSignIn = endpoint({
  method: 'POST',
  path: '/auth/providers/:id/start',
  summary: "Get the provider's page to open, and a secret to finish with",
  access: 'public',
  body: z.object({ returnTo: z.enum(['web', 'phone']) }),
  answer: z.object({ url: z.string(), secret: z.string() }),
});

export const finishSocialSignIn = endpoint({
  method: 'POST',
  path: '/auth/providers/finish',
  summary: 'Trade the code that came back, with the secret, for a session',
  access: 'public',
  body: z.object({ code: secret, secret }),
  answer: tokens,
});

export const changePassword = endpoint({
  method: 'PUT',
  path: '/me/password',
  summary: 'Set a new password and end your other sessions',
  access: 'account',
  body: z.object({ currentPassword, password: newPassword }),
  answer: done,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset-password',
  summary: "Set a new password with the code from an operator's link",
  access: 'public',
  body: z.object({ code: secret, password: newPassword }),
  answer: tokens,
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete your account, and the chapter if you are its only member',
  access: 'account',
  body: z.object({ currentPassword }),
  answer: done,
});
