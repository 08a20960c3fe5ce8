import { groupBy } from '@chapter/domain/common/lists';
import { editEvent } from '@chapter/domain/events/endpoints';
import type { RushEvent } from '@chapter/domain/events/schema';
import { editPnms } from '@chapter/domain/pnms/endpoints';
import type { Pnm, PnmEdit } from '@chapter/domain/pnms/schema';
import { useClient } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';
import { nameOrCount } from '../describe';

type BulkEdit = Pick<PnmEdit, 'stage' | 'pointPersonId' | 'addTags' | 'removeTags'>;

const idsOf = (pnms: readonly Pnm[]) => pnms.map(({ id }) => id);

/** What can be done to a selection. Each shows how it went, and resolves true on success. */
export function useBulkEdits(pnms: readonly Pnm[]) {
  const client = useClient();
  const { attempt } = useFeedback();
  const who = nameOrCount(pnms);

  const edit = (group: readonly Pnm[], fields: BulkEdit) =>
    client.call(editPnms, { body: { pnmIds: idsOf(group), ...fields } });

  function setField<Field extends 'stage' | 'pointPersonId'>(
    field: Field,
    value: Pnm[Field],
    success: string,
  ) {
    async function undo() {
      const { tables } = client.selectView(client.store.getState());
      // Anyone who has been changed again or deleted since stays as they are.
      const changed = pnms.filter(
        (pnm) => pnm[field] !== value && tables.pnms.get(pnm.id)?.[field] === value,
      );
      for (const [before, group] of groupBy(changed, (pnm) => pnm[field]))
        await edit(group, { [field]: before });
    }
    return attempt(() => edit(pnms, { [field]: value }), success, { undo });
  }

  return {
    moveTo: (stage: string) => setField('stage', stage, `Moved ${who} to ${stage}`),
    assign: (memberId: string | null) =>
      setField(
        'pointPersonId',
        memberId,
        `Point person ${memberId ? 'set' : 'cleared'} for ${who}`,
      ),
    tag: (tag: string) => attempt(() => edit(pnms, { addTags: [tag] }), `Tagged ${who} ${tag}`),
    untag: (tag: string) =>
      attempt(() => edit(pnms, { removeTags: [tag] }), `Took ${tag} off ${who}`),
    expectAt: ({ id, title }: RushEvent) =>
      attempt(
        () => client.call(editEvent, { params: { id }, body: { addExpectedPnmIds: idsOf(pnms) } }),
        `${who} expected at ${title}`,
      ),
  };
}
