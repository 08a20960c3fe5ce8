import * as z from 'zod';
import { instant, line, ownId, refs, requiredLine, text } from '../common/fields';
import { collection } from '../sync/collection';

export const EVENT_TYPES = [
  'open house',
  'social',
  'philanthropy',
  'interview',
  'bid day',
  'other',
] as const;

export const rushEvent = z.object({
  id: z.string(),
  chapterId: z.string(),
  title: z.string(),
  type: z.enum(EVENT_TYPES),
  startAt: z.string(),
  endAt: z.string(),
  location: z.string(),
  description: z.string(),
  hostIds: z.array(z.string()),
  expectedPnmIds: z.array(z.string()),
  capacity: z.number().nullable(),
});
export type RushEvent = z.infer<typeof rushEvent>;

export const rsvp = z.object({
  id: z.string(),
  eventId: z.string(),
  memberId: z.string(),
  going: z.boolean(),
});
export type Rsvp = z.infer<typeof rsvp>;

export const eventCollections = {
  events: collection('event', rushEvent),
  rsvps: collection('RSVP', rsvp),
};

const CAPACITY_MESSAGE = 'Capacity must be a whole number from 1 to 100,000';
export const EVENT_ORDER_MESSAGE = 'The end must be after the start';

const fields = z.object({
  title: requiredLine('Title', 120),
  type: z.enum(EVENT_TYPES, `Type must be one of: ${EVENT_TYPES.join(', ')}`),
  startAt: instant('The start'),
  endAt: instant('The end'),
  location: line('Location', 200).optional(),
  description: text('Description', 4000).optional(),
  hostIds: refs.optional(),
  expectedPnmIds: refs.optional(),
  capacity: z
    .int(CAPACITY_MESSAGE)
    .min(1, CAPACITY_MESSAGE)
    .max(100_000, CAPACITY_MESSAGE)
    .nullish(),
});

export const endsAfterStart = ({ startAt, endAt }: Pick<RushEvent, 'startAt' | 'endAt'>): boolean =>
  endAt > startAt;

export const newEvent = fields
  .extend({ id: ownId })
  .refine(endsAfterStart, { path: ['endAt'], error: EVENT_ORDER_MESSAGE });

export const eventEdit = fields
  .extend({ addExpectedPnmIds: refs, removeExpectedPnmIds: refs })
  .partial();

/** From one ISO time up to, but not including, another. */
export interface Period {
  from: string;
  to: string;
}

export const overlaps = (event: RushEvent, { from, to }: Period): boolean =>
  event.startAt < to && event.endAt > from;
