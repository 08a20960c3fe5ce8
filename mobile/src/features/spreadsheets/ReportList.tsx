import { needsReview } from '@chapter/domain/spreadsheets/choices';
import {
  OUTCOMES,
  type ImportReport,
  type Outcome,
  type RowReport,
} from '@chapter/domain/spreadsheets/schema';
import { useMemo, useState, type ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Counters } from '@/ui/Counters';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount } from '@/ui/format';
import { List } from '@/ui/List';
import { OUTCOME_LOOKS, ReportLine } from './ReportLine';

interface ReportListProps {
  report: ImportReport;
  onOpen?(row: number): void;
  /** Above the counts. */
  lead?: ReactNode;
  /** Between the counts and the rows. */
  children?: ReactNode;
}

const keyOf = ({ row }: RowReport) => String(row);

/** The four counts, and a line for every row, with those that want a look first. */
export function ReportList({ report, onOpen, lead, children }: ReportListProps) {
  const [only, setOnly] = useState<Outcome | null>(null);

  const sections = useMemo(() => {
    const shown = report.rows.filter(({ outcome }) => only === null || outcome === only);
    const review = shown.filter(needsReview);
    return [
      { title: 'Worth a look', items: review },
      {
        title: review.length > 0 ? 'Other rows' : 'Rows',
        items: shown.filter((row) => !needsReview(row)),
      },
    ];
  }, [report, only]);

  const counters = OUTCOMES.map((outcome) => ({
    ...OUTCOME_LOOKS[outcome],
    value: formatCount(report[outcome]),
    onPress: () => setOnly(only === outcome ? null : outcome),
  }));

  return (
    <List
      sections={sections}
      keyOf={keyOf}
      renderItem={(line) => <ReportLine line={line} onOpen={onOpen} />}
      header={
        <>
          {lead}
          <Counters items={counters} />
          {only ? (
            <ChipRow>
              <Chip
                label={`Only ${OUTCOME_LOOKS[only].label.toLowerCase()}`}
                onRemove={() => setOnly(null)}
              />
            </ChipRow>
          ) : (
            children
          )}
        </>
      }
      empty={
        <EmptyState
          compact
          icon="list-outline"
          title={only ? 'No such rows' : 'No rows under the header'}
          message={
            only
              ? 'Remove the filter to see the rest.'
              : 'Check the columns, or choose another file.'
          }
        />
      }
    />
  );
}
