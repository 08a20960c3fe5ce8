import { isCut } from '@chapter/domain/chapters/stages';
import { compareText, groupBy } from '@chapter/domain/common/lists';
import type { RushEvent } from '@chapter/domain/events/schema';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useMemo } from 'react';
import { useChapter, useMembers, useRows } from '@/data/hooks';
import { ActionSheet } from '@/ui/ActionSheet';
import { Avatar } from '@/ui/Avatar';
import { formatWhen, plural } from '@/ui/format';
import { PickerSheet } from '@/ui/PickerSheet';
import { useNow } from '@/ui/use-now';
import { stageHue } from './stage-hue';

interface PickerProps<Value> {
  title: string;
  current?: string | null;
  onPick(value: Value): unknown;
  onClose(): void;
}

export function StagePicker({ current, onPick, ...sheet }: PickerProps<string>) {
  const { pnmStages } = useChapter();
  const actions = pnmStages.map((stage) => ({
    label: stage,
    icon: 'flag' as const,
    hue: stageHue(pnmStages, stage),
    selected: stage === current,
    onPress: () => onPick(stage),
  }));
  return <ActionSheet visible {...sheet} actions={actions} />;
}

/** Shows how many PNMs each member already looks after, so that the load can be spread. */
export function PointPersonPicker(props: PickerProps<Pnm['pointPersonId']>) {
  const { current, onPick, ...sheet } = props;
  const members = useMembers();
  const pnms = useRows('pnms');
  const items = useMemo(() => {
    const load = groupBy(
      pnms.filter((pnm) => !isCut(pnm)),
      (pnm) => pnm.pointPersonId,
    );
    return members.map(({ id, displayName }) => ({
      id,
      title: displayName,
      subtitle: `Looks after ${plural(load.get(id)?.length ?? 0, 'PNM')}`,
      leading: <Avatar name={displayName} />,
    }));
  }, [members, pnms]);
  return (
    <PickerSheet
      visible
      {...sheet}
      items={items}
      selected={current ? [current] : []}
      noneLabel="No point person"
      onPick={([id]) => onPick(id ?? null)}
    />
  );
}

interface EventPickerProps extends PickerProps<RushEvent | undefined> {
  /** Which events lead the list, the nearest to now first. */
  lead: 'past' | 'upcoming';
  noneLabel?: string;
}

export function EventPicker({ current, lead, onPick, ...sheet }: EventPickerProps) {
  const events = useRows('events');
  const now = new Date(useNow()).toISOString();
  const items = useMemo(() => {
    const inOrder = [...events].sort((a, b) => compareText(a.startAt, b.startAt));
    const isPast = (event: RushEvent) => (lead === 'past' ? event.startAt : event.endAt) <= now;
    const past = inOrder.filter(isPast).reverse();
    const upcoming = inOrder.filter((event) => !isPast(event));
    return (lead === 'past' ? [...past, ...upcoming] : [...upcoming, ...past]).map(
      ({ id, title, startAt }) => ({ id, title, subtitle: formatWhen(startAt) }),
    );
  }, [events, lead, now]);
  return (
    <PickerSheet
      visible
      {...sheet}
      items={items}
      selected={current ? [current] : []}
      emptyMessage="Events appear here once they are planned."
      onPick={([id]) => onPick(events.find((event) => event.id === id))}
    />
  );
}
