import {
  addingUnanswered,
  isUnanswered,
  settlingConflicts,
} from '@chapter/domain/spreadsheets/choices';
import type { ImportReport } from '@chapter/domain/spreadsheets/schema';
import {
  identifiesPeople,
  TARGET_LABELS,
  withNamesSwapped,
} from '@chapter/domain/spreadsheets/targets';
import { formatCount, joinFacts, plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import type { Draft } from './use-import';

interface PreviewNoticesProps {
  draft: Draft;
  report: ImportReport;
  eventTitle: string | undefined;
  onShowColumns(): void;
}

/** How the sheet was read, and the decisions that can be made for many rows at once. */
export function PreviewNotices({ draft, report, eventTitle, onShowColumns }: PreviewNoticesProps) {
  const { rows } = report;
  const mapping = report.columns.map(({ target }) => target);
  const fields = new Set(mapping.filter((target) => target !== 'detail' && target !== 'ignore'));
  const details = mapping.filter((target) => target === 'detail').length;
  const conflicts = rows.flatMap((row) => row.conflicts);
  const taken = conflicts.filter((conflict) => conflict.taken).length;
  const unanswered = rows.filter(isUnanswered).length;
  const addable = addingUnanswered(rows);
  const settle = (winner: 'stored' | 'incoming') => () =>
    draft.choose(settlingConflicts(rows, draft.options.choices ?? [], winner));
  const swapNames = () =>
    draft.relayout({ sheet: report.sheet, headerRow: null, mapping: withNamesSwapped(mapping) });

  if (rows.length > 0 && !identifiesPeople(mapping)) {
    return (
      <Notice
        tone="warning"
        title="Which columns hold the name?"
        message="A row needs a first and last name, or the number of a PNM you already have."
        actions={[{ label: 'Choose columns', onPress: onShowColumns }]}
      />
    );
  }
  return (
    <>
      <Row
        card
        chevron
        icon="grid-outline"
        title="Columns found"
        subtitle={joinFacts(
          ...[...fields].map((target) => TARGET_LABELS[target]),
          details > 0 && plural(details, 'detail'),
        )}
        lines={3}
        onPress={onShowColumns}
      />
      {report.headerRow === null && fields.has('firstName') && fields.has('lastName') ? (
        <Notice
          title="Are the names the right way round?"
          message="With no header row, which column holds first names is a guess."
          actions={[{ label: 'Swap first and last', onPress: swapNames }]}
        />
      ) : null}
      {eventTitle ? (
        <Notice message={`Everyone imported will be expected at ${eventTitle}.`} />
      ) : null}
      {unanswered > 0 ? (
        <Notice
          tone="warning"
          title={`${plural(unanswered, 'row needs', 'rows need')} your answer`}
          message="Tap a row below to say who it is. Until then it is skipped."
          actions={
            addable.length > 1
              ? [{ label: 'Add them as new', onPress: () => draft.choose(addable) }]
              : []
          }
        />
      ) : null}
      {conflicts.length > 0 ? (
        <Notice
          icon="git-compare-outline"
          title={`${plural(conflicts.length, 'value differs', 'values differ')} from what you have`}
          message={
            taken > 0
              ? `${formatCount(taken)} will be replaced.`
              : 'Yours stay unless you tap a row and choose.'
          }
          actions={[
            ...(taken < conflicts.length
              ? [{ label: 'Use all new values', onPress: settle('incoming') }]
              : []),
            ...(taken > 0 ? [{ label: 'Keep all of mine', onPress: settle('stored') }] : []),
          ]}
        />
      ) : null}
    </>
  );
}
