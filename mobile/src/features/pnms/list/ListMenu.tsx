import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useNavigator } from '@/navigation/use-navigator';
import { ActionSheet } from '@/ui/ActionSheet';
import { formatCount, plural } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { usePossiblePairs } from '../../duplicates/use-possible-pairs';
import { ExportSheet } from '../../spreadsheets/ExportSheet';

interface ListMenuProps {
  /** As filtered. */
  shown: readonly Pnm[];
  onSelect(): void;
  onPaste(): void;
}

/** An exec's tools for the whole list. */
export function ListMenu(props: ListMenuProps) {
  const [sheet, setSheet] = useState<'menu' | 'export' | null>(null);
  const onClose = () => setSheet(null);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="List tools" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Tools {...props} onExport={() => setSheet('export')} onClose={onClose} />
      )}
      {sheet === 'export' && <ExportSheet pnms={props.shown} onClose={onClose} />}
    </>
  );
}

/** Mounted only while open, because counting duplicates reads every profile. */
function Tools(props: ListMenuProps & { onExport(): void; onClose(): void }) {
  const { shown, onSelect, onPaste, onExport, onClose } = props;
  const { navigate } = useNavigator();
  const pairs = usePossiblePairs().length;
  return (
    <ActionSheet
      visible
      title="List tools"
      onClose={onClose}
      actions={[
        {
          label: 'Select PNMs',
          subtitle: 'Move, tag, assign, invite or vote on several',
          icon: 'checkbox-outline',
          onPress: onSelect,
        },
        {
          label: 'Select by pasting',
          subtitle: 'From a list of numbers or names',
          icon: 'clipboard-outline',
          onPress: onPaste,
        },
        {
          label: 'AI sort',
          subtitle: 'A suggested rank, with reasons',
          icon: 'sparkles-outline',
          onPress: () => navigate('Ranking'),
        },
        {
          label: 'Duplicates',
          subtitle: pairs > 0 ? `${formatCount(pairs)} to check` : 'None found',
          icon: 'copy-outline',
          hue: pairs > 0 ? 'orange' : undefined,
          onPress: () => navigate('Duplicates'),
        },
        {
          label: 'Needs a photo',
          subtitle: 'Take them one after another',
          icon: 'camera-outline',
          onPress: () => navigate('PhotoQueue'),
        },
        {
          label: 'Import',
          subtitle: 'From a spreadsheet',
          icon: 'cloud-upload-outline',
          onPress: () => navigate('Import'),
        },
        shown.length > 0 && {
          label: 'Export',
          subtitle: `The ${plural(shown.length, 'PNM')} listed`,
          icon: 'download-outline',
          onPress: onExport,
        },
      ]}
    />
  );
}
