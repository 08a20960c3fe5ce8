import { MAX_IDS } from '@chapter/domain/common/fields';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { exportAllPnms, exportChosenPnms } from '@chapter/domain/spreadsheets/endpoints';
import type { ExportFormat } from '@chapter/domain/spreadsheets/schema';
import { useState } from 'react';
import { messageOf } from '@/data/errors';
import { useCan, useChapter, useClient, useTable } from '@/data/hooks';
import { shareFile } from '@/device/share';
import { Button } from '@/ui/Button';
import { plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const FORMATS = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
] as const;

/** Exports the PNMs that it is given, in their order. */
export function ExportSheet({ pnms, onClose }: { pnms: readonly Pnm[]; onClose(): void }) {
  const client = useClient();
  const { name, term } = useChapter();
  const isEveryone = useTable('pnms').size === pnms.length;
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [failure, setFailure] = useState<string>();
  if (!useCan('exportPnms')) return null;

  async function save() {
    setFailure(undefined);
    const query = { format };
    try {
      const { bytes, type } = await (isEveryone && pnms.length > MAX_IDS
        ? client.download(exportAllPnms, { query })
        : client.download(exportChosenPnms, { query, body: { pnmIds: pnms.map(({ id }) => id) } }));
      await shareFile({
        name: `${name} ${term} PNMs.${format}`,
        mimeType: type.replace(/;.*/, ''),
        bytes,
      });
      onClose();
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  return (
    <Sheet
      visible
      title={`Export ${plural(pnms.length, 'PNM')}`}
      onClose={onClose}
      actions={
        <Button
          label="Export"
          icon="download-outline"
          grow
          disabled={pnms.length === 0}
          onPress={save}
        />
      }
    >
      <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />
      <Text variant="secondary">
        The list as it is filtered and sorted, with contact details, stages and average ratings.
        Notes, ballots and photos stay in the app.
      </Text>
      {failure ? <Notice tone="error" message={failure} /> : null}
    </Sheet>
  );
}
