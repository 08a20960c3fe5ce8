import { undoImport } from '@chapter/domain/spreadsheets/endpoints';
import type { Counts, UndoReport } from '@chapter/domain/spreadsheets/schema';
import { useState } from 'react';
import { messageOf } from '@/data/errors';
import { useClient } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { joinFacts, plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export const changedAnyone = ({ created, updated }: Counts): boolean => created + updated > 0;

interface UndoImportProps {
  importId: string;
  onClose(isUndone: boolean): void;
}

/** Asks, takes the import back, then lists who was left alone. */
export function UndoImport({ importId, onClose }: UndoImportProps) {
  const client = useClient();
  const [clientId] = useState(() => client.newId());
  const [report, setReport] = useState<UndoReport>();
  const [failure, setFailure] = useState<string>();
  const close = () => onClose(report !== undefined);

  const undo = () =>
    client
      .call(undoImport, { params: { id: importId } }, { clientId })
      .then(setReport, (error) => setFailure(messageOf(error)));

  if (report) {
    const { removed, restored, kept } = report;
    const done = joinFacts(
      `${plural(removed, 'PNM')} removed`,
      restored > 0 && `${plural(restored, 'profile')} put back`,
    );
    return (
      <Sheet
        visible
        centered
        title="Import undone"
        onClose={close}
        actions={<Button label="Done" onPress={close} />}
      >
        <Text>{done}</Text>
        {kept.length > 0 ? (
          <Notice
            title={`${plural(kept.length, 'PNM')} left alone, having been worked on since`}
            message={kept.map(({ name }) => name).join(', ')}
          />
        ) : null}
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      centered
      title="Undo this import?"
      onClose={close}
      actions={
        <>
          <Button label="Cancel" variant="outline" onPress={close} />
          <Button label="Undo import" variant="danger" onPress={undo} />
        </>
      }
    >
      <Text>
        The PNMs it added are removed, and the profiles it changed are put back. Anyone who has been
        edited, noted or checked in since stays.
      </Text>
      {failure ? <Notice tone="error" message={failure} /> : null}
    </Sheet>
  );
}
