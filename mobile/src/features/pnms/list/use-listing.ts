import { isCut } from '@chapter/domain/chapters/stages';
import { filterPnms, PNM_SORTS, sortPnms } from '@chapter/domain/pnms/listing';
import { searchPnms } from '@chapter/domain/search/pnms';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import * as z from 'zod';
import { useChapter, useClient, useMe, useRows, useRowsBy, useStored } from '@/data/hooks';
import type { State } from '@/data/store';
import { rowsOf } from '@/data/tables';
import { useNavigator } from '@/navigation/use-navigator';
import { useWarmSearch } from '../use-warm-search';

export interface Choices {
  stage?: string;
  withCut?: boolean;
  tag?: string;
  interest?: string;
  eventId?: string;
  pointPerson?: 'me' | 'nobody';
  noNotes?: boolean;
  pasted?: ReadonlySet<string>;
}

const storedSort = z.enum(PNM_SORTS);

/** The filters and the sort. The stage is kept in the URL, where Home's counts link to it. */
export function useChoices(linkedStage: string | undefined) {
  const { setParams } = useNavigator();
  const { pnmStages } = useChapter();
  const stage = pnmStages.find((name) => name === linkedStage);
  const [others, setOthers] = useState<Choices>({});
  const [sort, setSort] = useStored('pnm-sort', storedSort, 'name');

  return useMemo(() => {
    const choices = { ...others, stage };
    return {
      choices,
      isFiltered: Object.values(choices).some(Boolean),
      change(changes: Choices) {
        if ('stage' in changes) setParams({ stage: changes.stage });
        setOthers((before) => ({ ...before, ...changes }));
      },
      reset(only: Choices = {}) {
        setParams({ stage: undefined });
        setOthers(only);
      },
      sort,
      setSort,
    };
  }, [others, stage, sort, setSort, setParams]);
}
export type Chooser = ReturnType<typeof useChoices>;

/** Listens to notes only while asked, so that a note elsewhere doesn't redraw the list. */
function useNotedIds(wanted = false) {
  const { selectView } = useClient();
  const notes = useSelector(
    useCallback((state: State) => wanted && selectView(state).tables.notes, [wanted, selectView]),
  );
  return useMemo(
    () => (notes ? new Set(rowsOf(notes).map(({ pnmId }) => pnmId)) : undefined),
    [notes],
  );
}

/** The PNMs to show. Sorting and filtering are kept, so a keystroke costs only the search. */
export function useListing({ choices, sort }: Chooser, query: string) {
  const { id: myId } = useMe();
  const pnms = useRows('pnms');
  const checkIns = useRowsBy('attendance', 'eventId', choices.eventId);
  const noted = useNotedIds(choices.noNotes);
  useWarmSearch(pnms);

  const sorted = useMemo(() => sortPnms(pnms, sort), [pnms, sort]);
  const filtered = useMemo(() => {
    const { stage, tag, interest, eventId, pointPerson, pasted } = choices;
    const guests = eventId ? new Set(checkIns.map(({ pnmId }) => pnmId)) : undefined;
    return filterPnms(sorted, {
      stage,
      tag,
      interest,
      pointPersonId: pointPerson && (pointPerson === 'me' ? myId : null),
      among: [guests, pasted].filter((ids) => ids !== undefined),
      except: noted,
    });
  }, [sorted, choices, checkIns, noted, myId]);

  const showsCut = Boolean(choices.stage ?? choices.pasted) || choices.withCut;
  return useMemo(() => {
    const found = searchPnms(filtered, query);
    const shown = showsCut ? found : found.filter((pnm) => !isCut(pnm));
    return { shown, hiddenCut: found.length - shown.length, total: pnms.length };
  }, [filtered, query, showsCut, pnms.length]);
}
