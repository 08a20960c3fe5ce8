import { Refusal } from '@chapter/domain/api/refusal';

/** No reply, or one that isn't the backend's. The write may or may not have been made. */
export class OfflineError extends Error {
  constructor() {
    super("You're offline");
  }
}

/** A refusal that says when to come back. */
export class Throttled extends Refusal {
  retryAfterMs = 0;
}

const TRY_AGAIN = [401, 408, 429];

export const isRefusal = (error: unknown, status: number): error is Refusal =>
  error instanceof Refusal && error.status === status;

export const isNoMembership = (error: unknown): boolean =>
  isRefusal(error, 403) && error.code === 'no_membership';

/** Whether the backend has judged the write itself, so that sending it again would not help. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.status < 500 &&
  !TRY_AGAIN.includes(error.status) &&
  !isNoMembership(error);

export const retryAfterMs = (error: unknown): number =>
  error instanceof Throttled ? error.retryAfterMs : 0;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong';
