import { editList } from '@chapter/domain/common/lists';
import type { Reactions } from '../../store/reactions';
import type { Writer } from '../../store/writer';

/** Takes ids out of one list of every event that holds one of them, adding `add` in their place. */
function replaceIn(
  tx: Writer,
  list: 'hostIds' | 'expectedPnmIds',
  remove: readonly string[],
  add: string[] = [],
): Promise<void> {
  const leaving = new Set(remove);
  return tx.update('events', {}, (event) =>
    event[list].some((id) => leaving.has(id))
      ? { ...event, [list]: editList(event[list], { add, remove }) }
      : event,
  );
}

export const reactions: Reactions = {
  async memberLeft(tx, { memberId }) {
    await replaceIn(tx, 'hostIds', [memberId]);
    await tx.remove('rsvps', { memberId });
  },
  pnmsRemoved: (tx, { pnmIds }) => replaceIn(tx, 'expectedPnmIds', pnmIds),
  pnmMerged: (tx, { fromId, toId }) => replaceIn(tx, 'expectedPnmIds', [fromId], [toId]),
  eventRemoved: (tx, { eventId }) => tx.remove('rsvps', { eventId }),
};
