import { byStart, phaseOf } from '@chapter/domain/events/schedule';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useMemo } from 'react';
import { useRows } from '@/data/hooks';
import { formatSpan } from '@/ui/format';
import type { PickerItem } from '@/ui/PickerSheet';
import { useNow } from '@/ui/use-now';
import { isoOf } from './days';

/** Every event, starting from the present in the direction that is likelier to be wanted. */
export function useEventChoices(first: 'upcoming' | 'started'): PickerItem[] {
  const events = useRows('events');
  const now = isoOf(useNow());
  return useMemo(() => {
    const ordered = [...events].sort(byStart);
    const isBehind = (event: RushEvent) =>
      first === 'upcoming' ? phaseOf(event, now) === 'over' : phaseOf(event, now) !== 'upcoming';
    const behind = ordered.filter(isBehind).reverse();
    const ahead = ordered.filter((event) => !isBehind(event));
    return (first === 'upcoming' ? [...ahead, ...behind] : [...behind, ...ahead]).map(
      ({ id, title, startAt, endAt }) => ({ id, title, subtitle: formatSpan(startAt, endAt, now) }),
    );
  }, [events, first, now]);
}
