import { isCut } from '../chapters/stages';
import { groupBy } from '../common/lists';
import { sortPnms } from '../pnms/listing';
import type { Pnm } from '../pnms/schema';
import { searchPnms } from '../search/pnms';

export interface BoardView {
  query: string;
  withCut: boolean;
  /** The bid stage of each PNM whose move the server has yet to answer. */
  moving: ReadonlyMap<string, string>;
}

/** A column for each bid stage, by name, or with the best match first while searching. */
export function bidColumns(
  stages: readonly string[],
  pnms: readonly Pnm[],
  { query, withCut, moving }: BoardView,
): { stage: string; pnms: Pnm[] }[] {
  const sorted = sortPnms(withCut ? pnms : pnms.filter((pnm) => !isCut(pnm)), 'name');
  const shown = query.trim() ? searchPnms(sorted, query) : sorted;
  const byStage = groupBy(shown, (pnm) => moving.get(pnm.id) ?? pnm.bidStage);
  return stages.map((stage) => ({ stage, pnms: byStage.get(stage) ?? [] }));
}
