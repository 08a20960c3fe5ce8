import { groupBy } from '../common/lists';
import type { Detail, Pnm } from '../pnms/schema';
import { writeTags } from './cells';
import { MAX_COLUMNS } from './table';
import { TARGET_LABELS, VALUE_FIELDS, type Target } from './targets';

export type ExportCell = string | number | null;
type MemberNames = ReadonlyMap<string, string>;

const FIELDS = ['firstName', 'lastName', ...VALUE_FIELDS, 'stage'] as const;

interface ExportColumn {
  header: string;
  /** What importing the file again reads the column as. */
  target: Target;
  cell(pnm: Pnm, memberNames: MemberNames): ExportCell;
}

const COLUMNS: ExportColumn[] = [
  ...FIELDS.map((field) => ({
    header: TARGET_LABELS[field],
    target: field,
    cell: (pnm: Pnm) => pnm[field],
  })),
  { header: 'Interests', target: 'interests', cell: (pnm) => pnm.interests.join(', ') },
  { header: 'Tags', target: 'tags', cell: (pnm) => writeTags(pnm.tags) },
  { header: 'Bid stage', target: 'ignore', cell: (pnm) => pnm.bidStage },
  { header: 'Average rating', target: 'ignore', cell: (pnm) => pnm.avgRating },
  {
    header: 'Point person',
    target: 'ignore',
    cell: (pnm, memberNames) => memberNames.get(pnm.pointPersonId ?? '') ?? null,
  },
];

/** The mapping of a file that this app exported, where a detail may well be labelled "Email". */
export const exportMapping = (headers: readonly string[]): Target[] | null =>
  COLUMNS.every(({ header }, column) => headers[column] === header)
    ? headers.map((_, column) => COLUMNS[column]?.target ?? 'detail')
    : null;

/** Keys details by label and, where a profile uses a label twice, by which use it is. */
export function keyedDetails(details: readonly Detail[]): Map<string, Detail> {
  const uses = [...groupBy(details, ({ label }) => label.toLowerCase())];
  return new Map(
    uses.flatMap(([label, all]) => all.map((detail, use) => [`${use}:${label}`, detail] as const)),
  );
}

const OTHER_DETAILS = 'Other details';

/** A header and a row for each PNM. Each detail has a column, and the rarest share the last. */
export function exportRows(pnms: readonly Pnm[], memberNames: MemberNames): ExportCell[][] {
  const people = pnms.map((pnm) => ({ pnm, details: keyedDetails(pnm.details) }));
  const uses = groupBy(
    people.flatMap(({ details }) => [...details]),
    ([key]) => key,
  );
  const labels = new Map(
    [...uses]
      .sort(([, a], [, b]) => b.length - a.length)
      .slice(0, MAX_COLUMNS - COLUMNS.length - 1)
      .map(([key, [first]]) => [key, first?.[1].label ?? '']),
  );
  const overflows = labels.size < uses.size;
  const rarest = (details: Map<string, Detail>) =>
    [...details]
      .flatMap(([key, { label, value }]) => (labels.has(key) ? [] : `${label}: ${value}`))
      .join('\n');

  return [
    [
      ...COLUMNS.map(({ header }) => header),
      ...labels.values(),
      ...(overflows ? [OTHER_DETAILS] : []),
    ],
    ...people.map(({ pnm, details }) => [
      ...COLUMNS.map(({ cell }) => cell(pnm, memberNames)),
      ...Array.from(labels.keys(), (key) => details.get(key)?.value ?? null),
      ...(overflows ? [rarest(details)] : []),
    ]),
  ];
}
