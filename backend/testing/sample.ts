import type { TestChapter } from './server';

export const EVERY_ROLE = ['admin', 'exec', 'active'];
export const EXECS = ['admin', 'exec'];
export const ADMIN = ['admin'];

/** One valid call to a route. Each file in `samples/` exports an array of them as `samples`. */
export interface Sample {
  /** As declared, such as "PATCH /pnms/:id". */
  route: string;
  /** Written out here, and not read from the role table that it checks. */
  roles: string[];
  /** Tells apart several samples of one route. */
  note?: string;
  /** Sets up what the call needs in a fresh chapter. `me` is the member who will make it. */
  call?(chapter: TestChapter, me: TestChapter['admin']): Promise<Call> | Call;
  /** The call is a POST that stores nothing, or ends the caller's membership, so it can't be repeated. */
  repeatable?: false;
}

interface Call {
  /** In the order of the path's parameters. */
  ids?: string[];
  query?: Record<string, string>;
  body?: unknown;
  headers?: Record<string, string>;
}
