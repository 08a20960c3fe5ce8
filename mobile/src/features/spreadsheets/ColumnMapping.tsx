import type { ImportReport } from '@chapter/domain/spreadsheets/schema';
import { columnLetter } from '@chapter/domain/spreadsheets/table';
import {
  retarget,
  TARGET_LABELS,
  TARGETS,
  type Target,
} from '@chapter/domain/spreadsheets/targets';
import { useState } from 'react';
import { ActionSheet } from '@/ui/ActionSheet';
import { Card } from '@/ui/Card';
import { joinFacts } from '@/ui/format';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { SheetLayout } from './SheetLayout';
import type { Draft } from './use-import';

const hueOf = (target: Target) =>
  target === 'ignore' ? 'gray' : target === 'detail' ? 'blue' : 'green';

/** What each column is read as. Tapping one changes it. */
export function ColumnMapping({ draft, report }: { draft: Draft; report: ImportReport }) {
  const [editing, setEditing] = useState<number>();
  const { sheet, headerRow, mapping: chosen } = draft.options;
  const mapping = Array.isArray(chosen) ? chosen : report.columns.map(({ target }) => target);
  const nameOf = (column: number) =>
    report.columns[column]?.header || `Column ${columnLetter(column)}`;

  return (
    <>
      <SheetLayout draft={draft} report={report} />
      <Section title="Read each column as" icon="grid-outline">
        <Card rows>
          {mapping.map((target, column) => (
            <Row
              key={column}
              compact
              chevron
              lines={2}
              title={nameOf(column)}
              subtitle={joinFacts(...(report.columns[column]?.examples ?? [])) || 'Empty'}
              status={<Pill label={TARGET_LABELS[target]} hue={hueOf(target)} />}
              label={`${nameOf(column)}: ${TARGET_LABELS[target]}`}
              onPress={() => setEditing(column)}
            />
          ))}
        </Card>
      </Section>
      {editing === undefined ? null : (
        <ActionSheet
          visible
          title={nameOf(editing)}
          onClose={() => setEditing(undefined)}
          actions={TARGETS.map((target) => ({
            label: TARGET_LABELS[target],
            selected: target === mapping[editing],
            onPress: () =>
              draft.relayout({ sheet, headerRow, mapping: retarget(mapping, editing, target) }),
          }))}
        />
      )}
    </>
  );
}
