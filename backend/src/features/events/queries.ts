import { invalid } from '@chapter/domain/api/refusal';
import { editList } from '@chapter/domain/common/lists';
import {
  endsAfterStart,
  EVENT_ORDER_MESSAGE,
  type eventEdit,
  type RushEvent,
} from '@chapter/domain/events/schema';
import type * as z from 'zod';
import type { Reader } from '../../store/reader';
import { requireMembers } from '../members/queries';
import { requirePnms } from '../pnms/queries';

/** The event after an edit, with everyone it names checked. */
export async function editedEvent(
  store: Reader,
  event: RushEvent,
  edit: z.output<typeof eventEdit>,
): Promise<RushEvent> {
  const { expectedPnmIds, addExpectedPnmIds = [], removeExpectedPnmIds, ...fields } = edit;
  const resolved = async (ids: string[]) => (await requirePnms(store, ids)).map(({ id }) => id);
  await requireMembers(store, fields.hostIds);

  const edited = {
    ...event,
    ...fields,
    expectedPnmIds: editList(
      expectedPnmIds ? await resolved(expectedPnmIds) : event.expectedPnmIds,
      {
        add: await resolved(addExpectedPnmIds),
        remove: removeExpectedPnmIds,
      },
    ),
  };
  if (!endsAfterStart(edited)) throw invalid('endAt', EVENT_ORDER_MESSAGE);
  return edited;
}
