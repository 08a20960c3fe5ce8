import type { ImportReport } from '@chapter/domain/spreadsheets/schema';
import { useState } from 'react';
import { ActionSheet } from '@/ui/ActionSheet';
import { Card } from '@/ui/Card';
import { FactRow } from '@/ui/FactRow';
import { joinFacts, plural } from '@/ui/format';
import type { Draft } from './use-import';

const HEADER_CHOICES = 10;
const NO_HEADER = 'No header';

/** Which tab is read and which row is its header. */
export function SheetLayout({ draft, report }: { draft: Draft; report: ImportReport }) {
  const [choosing, setChoosing] = useState<'tab' | 'header'>();
  const { sheets, sheet, headerRow, titleRows, rows } = report;
  const close = () => setChoosing(undefined);

  const top = [
    ...titleRows.map((row) => ({ row, name: 'Read as a title' })),
    ...(headerRow
      ? [
          {
            row: headerRow,
            name: report.columns
              .map(({ header }) => header)
              .slice(0, 3)
              .join(' '),
          },
        ]
      : []),
    ...rows.slice(0, HEADER_CHOICES),
  ].sort((a, b) => a.row - b.row);

  return (
    <>
      <Card rows>
        {sheets.length > 1 ? (
          <FactRow
            icon="albums-outline"
            label="Tab"
            value={sheets[sheet] ?? ''}
            onPress={() => setChoosing('tab')}
          />
        ) : null}
        <FactRow
          icon="reorder-four-outline"
          label="Header"
          value={joinFacts(
            headerRow ? `Row ${headerRow}` : NO_HEADER,
            titleRows.length > 0 && `${plural(titleRows.length, 'title row')} left out`,
          )}
          onPress={() => setChoosing('header')}
        />
      </Card>
      <ActionSheet
        visible={choosing === 'tab'}
        title="Which tab lists the PNMs?"
        onClose={close}
        actions={sheets.map((label, index) => ({
          label,
          selected: index === sheet,
          onPress: () => draft.relayout({ sheet: index }),
        }))}
      />
      <ActionSheet
        visible={choosing === 'header'}
        title="Which row is the header?"
        onClose={close}
        actions={[{ row: null, name: 'Every row is a person' }, ...top].map(({ row, name }) => ({
          label: row ? `Row ${row}` : NO_HEADER,
          subtitle: name,
          selected: row === headerRow,
          onPress: () => draft.relayout({ sheet, headerRow: row }),
        }))}
      />
    </>
  );
}
