import type { CollectionName } from '@chapter/domain/sync/collections';
import { createDraft, type Patch } from './draft';
import { isPending, type OutboxItem } from './outbox-item';
import { kindOf } from './queued/kinds';
import type { State } from './store';
import { EMPTY_TABLES, mapTables, patched, type AnyRow, type Tables } from './tables';

/** What screens show: the confirmed tables under the pending writes. */
export interface View {
  tables: Tables;
  /** The rows that a pending write has touched. */
  patches: ReadonlyMap<CollectionName, Patch>;
}

/** The member and their chapter, once the first sync has brought them. */
export function actorIn({ confirmed: { tables }, session }: State) {
  const me = tables.members.get(session.memberId ?? '');
  const chapter = tables.chapters.get(me?.chapterId ?? '');
  return me && chapter ? { me, chapter } : null;
}

export function draftOf(state: State) {
  const draft = createDraft(state.confirmed.tables);
  const actor = actorIn(state);
  if (!actor) return draft;
  for (const item of state.outbox.filter(isPending)) {
    try {
      kindOf(item).overlay(item, { draft, ...actor });
    } catch {
      // It no longer fits (its stage was deleted, say). The server's refusal will say so.
    }
  }
  return draft;
}

/** Swaps in the earlier object for each row that came out the same; true if all of them did. */
function reuseRows(patch: Patch, earlier: Patch | undefined): boolean {
  let same = patch.size === earlier?.size;
  for (const [id, row] of patch) {
    const before = earlier?.get(id);
    if (before !== undefined && JSON.stringify(before) === JSON.stringify(row)) {
      patch.set(id, before);
    } else same = false;
  }
  return same;
}

/** A selector under which unchanged tables and rows keep their identity. */
export function createViewSelector() {
  let base = EMPTY_TABLES;
  let items: readonly OutboxItem[] = [];
  let memberId: string | null = null;
  let view: View = { tables: base, patches: new Map() };

  return (state: State): View => {
    const { confirmed, outbox, session } = state;
    if (confirmed.tables === base && outbox === items && session.memberId === memberId) return view;
    const { patches } = draftOf(state);
    const tables = mapTables((name) => {
      const table = confirmed.tables[name];
      const patch = patches.get(name);
      if (!patch?.size) return table;
      const unchanged = reuseRows(patch, view.patches.get(name)) && table === base[name];
      return unchanged ? view.tables[name] : patched<AnyRow>(table, patch);
    });
    [base, items, memberId] = [confirmed.tables, outbox, session.memberId];
    view = { tables, patches };
    return view;
  };
}
