import type { Period } from '@chapter/domain/events/schema';
import moment from 'moment';
import type { Instant } from '@/ui/format';

export const isoOf = (at: Instant): string => moment(at).toISOString();

/** The calendar day in the device's zone, which is not always 24 hours long. */
export function dayAround(at: Instant): Period {
  const start = moment(at).startOf('day');
  return { from: start.toISOString(), to: start.add(1, 'day').toISOString() };
}

/** Sunday to Saturday, some weeks away from the given time. */
export const weekAround = (at: Instant, weeksAway: number): Period[] =>
  Array.from({ length: 7 }, (_, weekday) =>
    dayAround(moment(at).add(weeksAway, 'weeks').day(weekday).valueOf()),
  );
