import type { RushEvent } from '@chapter/domain/events/schema';
import moment from 'moment';

export interface EventValues extends Omit<RushEvent, 'id' | 'chapterId' | 'capacity'> {
  capacity: string;
}

const USUAL_START_HOUR = 19;
const USUAL_HOURS = 2;

export const lengthOf = ({ startAt, endAt }: Pick<RushEvent, 'startAt' | 'endAt'>): number =>
  moment(endAt).diff(startAt);

export const endAfter = (startAt: string, length: number): string =>
  moment(startAt).add(length).toISOString();

export const valuesOf = (event: RushEvent): EventValues => ({
  title: event.title,
  type: event.type,
  startAt: event.startAt,
  endAt: event.endAt,
  location: event.location,
  description: event.description,
  hostIds: event.hostIds,
  expectedPnmIds: event.expectedPnmIds,
  capacity: String(event.capacity ?? ''),
});

/** This evening or, once that has begun, the next full hour. */
export function blankValues(now: number): EventValues {
  const nextHour = moment(now).add(1, 'hour').startOf('hour');
  const start = moment.max(moment(now).hour(USUAL_START_HOUR).startOf('hour'), nextHour);
  return {
    title: '',
    type: 'social',
    startAt: start.toISOString(),
    endAt: start.add(USUAL_HOURS, 'hours').toISOString(),
    location: '',
    description: '',
    hostIds: [],
    expectedPnmIds: [],
    capacity: '',
  };
}

/** The same time of day, on the first later day when that is still to come. */
export function copiedValues(event: RushEvent, now: number): EventValues {
  const daysPast = Math.max(0, moment(now).diff(event.startAt, 'days'));
  const startAt = moment(event.startAt)
    .add(daysPast + 1, 'days')
    .toISOString();
  return { ...valuesOf(event), startAt, endAt: endAfter(startAt, lengthOf(event)) };
}

export const asEventInput = ({ capacity, ...values }: EventValues) => ({
  ...values,
  capacity: capacity.trim() === '' ? null : Number(capacity.replace(/,/g, '')),
});
