import { excerpt } from './entry';
import type { Layout } from './layout';
import type { Column, Counts, RowReport } from './schema';
import { SAMPLE_ROWS, valuesIn } from './table';

const EXAMPLES = 3;

export function countOutcomes(rows: readonly Pick<RowReport, 'outcome'>[]): Counts {
  const counts = { created: 0, updated: 0, unchanged: 0, skipped: 0 };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}

export function describeColumns({ headers, mapping, body }: Layout): Column[] {
  const sample = body.slice(0, SAMPLE_ROWS);
  return mapping.map((target, column) => ({
    header: (headers[column] ?? '').slice(0, 200),
    target,
    examples: [...new Set(valuesIn(sample, column))].slice(0, EXAMPLES).map(excerpt),
  }));
}
