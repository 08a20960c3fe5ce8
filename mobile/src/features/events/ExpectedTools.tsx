import { expectedEdit } from '@chapter/domain/events/expected';
import { editEvent } from '@chapter/domain/events/endpoints';
import type { RushEvent } from '@chapter/domain/events/schema';
import { useState } from 'react';
import { useClient } from '@/data/hooks';
import { PasteSelectSheet } from '@/features/pnms/PasteSelectSheet';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Inline } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { PickerSheet } from '@/ui/PickerSheet';
import { usePnmChoices } from './people';

type Change = readonly [before: readonly string[], after: readonly string[]];

/** The three ways to fill an event's expected list. */
export function ExpectedTools({ event }: { event: RushEvent }) {
  const client = useClient();
  const { navigate } = useNavigator();
  const { attempt } = useFeedback();
  // The list as the picker opened, so that Done doesn't remove whom someone else added meanwhile.
  const [picking, setPicking] = useState<readonly string[]>();
  const [pasting, setPasting] = useState(false);
  const [unsaved, setUnsaved] = useState<Change>();

  async function save([before, after]: Change) {
    const send = (from: readonly string[], to: readonly string[]) =>
      client.call(editEvent, { params: { id: event.id }, body: expectedEdit(from, to) });
    const saved = await attempt(() => send(before, after), 'Expected list saved', {
      undo: () => send(after, before),
    });
    setUnsaved(saved ? undefined : [before, after]);
  }

  const tool = { variant: 'outline', small: true, grow: true } as const;
  return (
    <>
      {unsaved && (
        <Notice
          tone="error"
          message="Your changes to the list are not saved yet."
          actions={[
            { label: 'Try again', onPress: () => save(unsaved) },
            { label: 'Discard', onPress: () => setUnsaved(undefined) },
          ]}
        />
      )}
      <Inline wrap>
        <Button
          {...tool}
          label="Pick"
          spokenLabel="Pick expected PNMs"
          icon="checkbox-outline"
          onPress={() => setPicking(event.expectedPnmIds)}
        />
        <Button
          {...tool}
          label="Paste"
          spokenLabel="Paste expected PNMs"
          icon="clipboard-outline"
          onPress={() => setPasting(true)}
        />
        <Button
          {...tool}
          label="Import"
          spokenLabel="Import expected PNMs"
          icon="document-outline"
          onPress={() => navigate('Import', { eventId: event.id })}
        />
      </Inline>
      {picking && (
        <ExpectedPicker
          selected={picking}
          onPick={(ids) => save([picking, ids])}
          onClose={() => setPicking(undefined)}
        />
      )}
      {pasting && (
        <PasteSelectSheet
          onClose={() => setPasting(false)}
          onSelect={(ids) => {
            setPasting(false);
            void save([event.expectedPnmIds, [...event.expectedPnmIds, ...ids]]);
          }}
        />
      )}
    </>
  );
}

function ExpectedPicker(props: {
  selected: readonly string[];
  onPick(ids: string[]): unknown;
  onClose(): void;
}) {
  const items = usePnmChoices(props.selected);
  return (
    <PickerSheet
      {...props}
      visible
      multiple
      title="Expected PNMs"
      items={items}
      emptyMessage="Add or import PNMs first."
    />
  );
}
