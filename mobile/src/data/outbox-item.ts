import * as z from 'zod';

/** The stored form of a queued write. A release leaves alone any version that it doesn't know. */
export const outboxItem = z.object({
  version: z.literal(1),
  clientId: z.string(),
  /** Its place in the queue. */
  order: z.number(),
  kind: z.string(),
  payload: z.unknown(),
  /** The row that it makes or changes. */
  rowId: z.string(),
  /** The time of the tap. */
  at: z.string(),
  /** Both are written when it is queued, as the rows that they name may be gone by a refusal. */
  description: z.string(),
  text: z.string(),
  /** The cursor of the server's reply, once it has accepted the write. */
  acceptedAt: z.string().nullable(),
  /** Why it is under Not sent. */
  refusal: z.string().nullable(),
});
export type OutboxItem = z.infer<typeof outboxItem>;

export const isPending = (item: OutboxItem): boolean => item.refusal === null;

export const isUnsent = (item: OutboxItem): boolean => isPending(item) && item.acceptedAt === null;
