import { compareText } from '@chapter/domain/common/lists';
import { expectImported } from '@chapter/domain/spreadsheets/endpoints';
import { useMemo } from 'react';
import { useClient, useRows } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';
import { formatWhen } from '@/ui/format';
import { PickerSheet } from '@/ui/PickerSheet';
import { useNow } from '@/ui/use-now';

/** Adds everyone in an import to the expected list of the event that is picked. */
export function ExpectAtEvent({ importId, onClose }: { importId: string; onClose(): void }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const events = useRows('events');
  const now = new Date(useNow()).toISOString();

  const items = useMemo(
    () =>
      events
        .filter(({ endAt }) => endAt > now)
        .sort((a, b) => compareText(a.startAt, b.startAt))
        .map(({ id, title, startAt }) => ({ id, title, subtitle: formatWhen(startAt) })),
    [events, now],
  );

  const expect = ([eventId = '']: string[]) =>
    attempt(
      () => client.call(expectImported, { params: { id: importId }, body: { eventId } }),
      `Now expected at ${items.find(({ id }) => id === eventId)?.title}`,
    );

  return (
    <PickerSheet
      visible
      title="Expect them at"
      items={items}
      emptyMessage="No event is coming up. Plan one, then come back to this import."
      onPick={expect}
      onClose={onClose}
    />
  );
}
