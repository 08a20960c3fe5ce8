import type { Writer } from '../../store/writer';
import { editedEvent } from '../events/queries';
import { importedRows } from './history';

/** Adds everyone whom an import's rows named, new or not, to an event's expected list. */
export async function expectAt(tx: Writer, importId: string, eventId: string): Promise<string> {
  const rows = await importedRows(tx, (await tx.get('imports', importId)).id);
  const addExpectedPnmIds = rows.flatMap(({ pnmId }) => pnmId ?? []);
  const event = await tx.get('events', eventId);
  await tx.save('events', [await editedEvent(tx, event, { addExpectedPnmIds })]);
  return eventId;
}
