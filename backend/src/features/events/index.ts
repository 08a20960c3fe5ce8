import { randomUUID } from 'node:crypto';
import {
  addEvent,
  deleteEvent,
  editEvent,
  getEvent,
  listEvents,
  setRsvp,
} from '@chapter/domain/events/endpoints';
import { theId, theRow } from '../../http/handlers';
import type { Feature } from '../feature';
import { editedEvent } from './queries';
import { reactions } from './reactions';

const UNSET = { location: '', description: '', hostIds: [], expectedPnmIds: [], capacity: null };

export const events: Feature = {
  reactions,

  routes(api) {
    api.read(listEvents, ({ store }) => store.list('events', {}, 'startAt'));

    api.read(getEvent, ({ store, params }) => store.get('events', params.id));

    api.write(addEvent, {
      apply: async ({ tx, body: { id = randomUUID(), ...fields } }) =>
        tx.create(
          'events',
          await editedEvent(tx, { ...fields, ...UNSET, id, chapterId: tx.chapterId }, fields),
        ),
      answer: theRow('events'),
    });

    api.write(editEvent, {
      async apply({ tx, params: { id }, body }) {
        await tx.save('events', [await editedEvent(tx, await tx.get('events', id), body)]);
        return id;
      },
      answer: theRow('events'),
    });

    api.write(deleteEvent, {
      async apply({ tx, params }) {
        const { id } = await tx.get('events', params.id);
        await tx.tell('eventRemoved', { eventId: id });
        await tx.remove('events', { id });
        return id;
      },
      answer: theId,
    });

    api.write(setRsvp, {
      async apply({ tx, actor, params, body: { going } }) {
        const whose = { eventId: (await tx.get('events', params.id)).id, memberId: actor.id };
        const id = (await tx.list('rsvps', whose))[0]?.id ?? randomUUID();
        await tx.save('rsvps', [{ ...whose, id, going }]);
        return id;
      },
      answer: theRow('rsvps'),
    });
  },
};
