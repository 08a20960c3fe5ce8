import { isUnanswered } from '@chapter/domain/spreadsheets/choices';
import type { Conflict, Outcome, RowReport } from '@chapter/domain/spreadsheets/schema';
import { memo } from 'react';
import { joinFacts } from '@/ui/format';
import { Meta } from '@/ui/Meta';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import type { Hue } from '@/ui/theme';

export const OUTCOME_LOOKS: Record<Outcome, { label: string; hue: Hue }> = {
  created: { label: 'New', hue: 'green' },
  updated: { label: 'Updated', hue: 'blue' },
  unchanged: { label: 'No change', hue: 'gray' },
  skipped: { label: 'Skipped', hue: 'orange' },
};

const ASKING = { label: 'Who is this?', hue: 'orange' } as const;

const describe = ({ label, stored, incoming, taken }: Conflict) =>
  taken
    ? `${label}: ${incoming} replaces ${stored || 'a blank'}`
    : `${label}: keeps ${stored || 'a blank'}, not ${incoming}`;

interface ReportLineProps {
  line: RowReport;
  onOpen?(row: number): void;
}

export const ReportLine = memo(function ReportLine({ line, onOpen }: ReportLineProps) {
  const look = onOpen && isUnanswered(line) ? ASKING : OUTCOME_LOOKS[line.outcome];
  return (
    <Row
      compact
      lines={4}
      stripe={look.hue}
      title={line.name}
      subtitle={joinFacts(`Row ${line.row}`, line.reason)}
      status={<Pill {...look} />}
      chevron={onOpen !== undefined}
      onPress={onOpen && (() => onOpen(line.row))}
    >
      {line.conflicts.map((conflict) => (
        <Meta
          key={conflict.field}
          icon="git-compare-outline"
          hue="blue"
          lines={3}
          text={describe(conflict)}
        />
      ))}
      {line.notes.map((note, index) => (
        <Meta key={index} icon="alert-circle-outline" hue="orange" lines={5} text={note} />
      ))}
    </Row>
  );
});
