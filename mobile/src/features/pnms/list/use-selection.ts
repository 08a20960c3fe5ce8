import type { Pnm } from '@chapter/domain/pnms/schema';
import { useMemo, useState } from 'react';
import { useCan, useTable } from '@/data/hooks';
import { useToggledIds } from '../use-toggled-ids';

/** The ticked PNMs. They stay ticked while the search and the filters change. */
export function useSelection() {
  const allowed = useCan('managePnms');
  const table = useTable('pnms');
  const [started, setStarted] = useState(false);
  const { ids, setIds, toggle } = useToggledIds();
  const pnms = useMemo(() => [...ids].flatMap((id): Pnm | [] => table.get(id) ?? []), [ids, table]);

  const actions = useMemo(
    () => ({
      toggle: ({ id }: Pnm) => toggle(id),
      /** Starts selecting, if need be. */
      add(more: readonly string[]) {
        setStarted(true);
        setIds((before) => new Set([...before, ...more]));
      },
      stop() {
        setStarted(false);
        setIds(new Set());
      },
    }),
    [toggle, setIds],
  );
  return { allowed, active: allowed && started, ids, pnms, ...actions };
}
