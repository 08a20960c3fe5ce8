import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { eventEdit, newEvent, rsvp, rushEvent } from './schema';

export const listEvents = endpoint({
  method: 'GET',
  path: '/events',
  summary: 'List the events, earliest first',
  access: 'view',
  answer: z.array(rushEvent),
});

export const getEvent = endpoint({
  method: 'GET',
  path: '/events/:id',
  summary: 'Read an event',
  access: 'view',
  answer: rushEvent,
});

export const addEvent = endpoint({
  method: 'POST',
  path: '/events',
  summary: 'Plan an event',
  access: 'manageEvents',
  body: newEvent,
  answer: rushEvent,
});

export const editEvent = endpoint({
  method: 'PATCH',
  path: '/events/:id',
  summary: 'Change the fields that are sent',
  access: 'manageEvents',
  body: eventEdit,
  answer: rushEvent,
});

export const deleteEvent = endpoint({
  method: 'DELETE',
  path: '/events/:id',
  summary: 'Delete an event with its RSVPs and check-ins',
  access: 'manageEvents',
  answer: removed,
});

export const setRsvp = endpoint({
  method: 'PUT',
  path: '/events/:id/rsvp',
  summary: 'Say whether you are going',
  access: 'rsvp',
  body: z.object({ going: z.boolean() }),
  answer: rsvp,
});
