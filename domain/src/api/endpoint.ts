import * as z from 'zod';
import type { Permission } from '../members/roles';

/** Anyone, anyone signed in, or a member whose role has the permission. */
export type Access = 'public' | 'account' | Permission;

/** A route, declared once for the backend that serves it, the app that calls it and OpenAPI. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  answer: z.ZodType;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type AnswerOf<E extends Endpoint> = z.output<E['answer']>;

/** What a caller passes: only the parts that the endpoint declares. */
export type CallOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : { body?: undefined }) &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : { query?: undefined });

/** What a handler receives once the call has been checked. */
export interface InputOf<E extends Endpoint> {
  params: ParamsOf<E>;
  body: E extends { body: z.ZodType } ? z.output<E['body']> : undefined;
  query: E extends { query: z.ZodType } ? z.output<E['query']> : undefined;
}

/** Any write may carry one, in its body or query; a repeat then changes nothing. */
export const clientId = z
  .string('clientId must be text')
  .regex(/^[^\0]{1,64}$/, 'clientId must have 1 to 64 characters');

/** On the reply to a write: the cursor at which the change is in the caller's data. */
export const CURSOR_HEADER = 'x-cursor';

/** Names the membership that a call is meant for, so that it can't land in another. */
export const MEMBER_HEADER = 'x-member-id';
