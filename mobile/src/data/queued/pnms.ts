import { ref } from '@chapter/domain/common/fields';
import { createdPnm, editedPnm } from '@chapter/domain/pnms/edit';
import { addPnm, editPnm } from '@chapter/domain/pnms/endpoints';
import { fullName, newPnm, pnmEdit, type PnmEdit } from '@chapter/domain/pnms/schema';
import { pnmName, queuedKind } from './kind';

function typed(edit: PnmEdit): string {
  const lists = [edit.interests, edit.addInterests, edit.tags, edit.addTags];
  return [
    [edit.firstName, edit.lastName].filter(Boolean).join(' '),
    edit.pnmNumber && `#${edit.pnmNumber}`,
    edit.phone,
    edit.email,
    edit.hometown && `from ${edit.hometown}`,
    edit.major && `${edit.major} major`,
    edit.gradYear && `class of ${edit.gradYear}`,
    edit.gpa != null && `GPA ${edit.gpa.toFixed(2)}`,
    ...lists.flatMap((list) => list ?? []),
    ...(edit.details ?? []).map(({ label, value }) => `${label}: ${value}`),
  ]
    .filter(Boolean)
    .join(', ');
}

export const pnmKinds = {
  addPnm: queuedKind({
    payload: newPnm,
    permission: addPnm.access,
    creates: true,
    send: ({ payload, rowId }, via) => via.call(addPnm, { body: { ...payload, id: rowId } }),
    overlay({ payload, rowId, at }, { draft, me, chapter }) {
      if (draft.get('pnms', rowId)) return;
      const origin = { id: rowId, source: 'manual', createdBy: me.id, createdAt: at } as const;
      draft.put('pnms', createdPnm(payload, origin, chapter));
    },
    describe: (payload) => `Add ${fullName(payload)}`,
    text: typed,
  }),

  editPnm: queuedKind({
    payload: pnmEdit.extend({ id: ref }),
    permission: editPnm.access,
    needs: ({ id }) => [id],
    send: ({ payload: { id, ...body } }, via) => via.call(editPnm, { params: { id }, body }),
    overlay({ payload: { id, ...edit }, at }, { draft, chapter }) {
      const pnm = draft.get('pnms', id);
      // An edit of a merged-away profile only fills the survivor's blanks; the server shows which.
      if (pnm?.id === id) draft.put('pnms', editedPnm(pnm, edit, chapter, at));
    },
    describe: ({ id }, draft) => `Edit ${pnmName(draft, id)}`,
    text: typed,
  }),
};
