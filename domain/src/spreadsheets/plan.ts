import type { Chapter } from '../chapters/schema';
import { fold } from '../common/fold';
import { mapInSteps, type Steps } from '../common/steps';
import { keysOf } from '../duplicates/keys';
import { createdPnm } from '../pnms/edit';
import * as fields from '../pnms/fields';
import { fullName, type Pnm } from '../pnms/schema';
import { excerpt, entryReader, type Entry } from './entry';
import { fillFrom } from './fill';
import { isHeading, type Layout } from './layout';
import { rosterOf, sieveFor, type Known, type Likeness, type Match } from './roster';
import { ADD_AS_NEW, SKIP_ROW, type Choice, type RowReport } from './schema';
import { isContact } from './shapes';
import type { TableRow } from './table';

export interface ImportContext {
  chapter: Chapter;
  pnms: readonly Pnm[];
  memberId: string;
  now: string;
  newId(): string;
}

export interface ImportPlan {
  rows: RowReport[];
  /** Everyone that a row is about. `before` is null for the new, and is `pnm` for the unchanged. */
  people: Known[];
  /** Whether the plan might be another if this PNM were added, changed or gone. */
  dependsOn(pnm: Pnm): boolean;
}

/** Why a row is part of the sheet's furniture and not a person. */
function furniture(row: TableRow, { headers, headerRow, isExport }: Layout): string | null {
  if (isExport) return null;
  const repeats = (cell: string, column: number) => fold(cell) === fold(headers[column] ?? '');
  if (headerRow !== null && row.cells.every(repeats)) return 'Repeats the header';
  const isTotal = /^(?:grand |sub)?totals?\b/i.test(row.cells.find(Boolean) ?? '');
  if (isTotal && !row.cells.some(isContact)) return 'A total, not a person';
  return isHeading(row) ? 'A heading, not a person' : null;
}

/** Why a row can't become a new PNM. */
function nameProblem({ firstName, lastName, pnmNumber }: Entry): string | null {
  if (!firstName && !lastName) {
    return pnmNumber ? `No name, and no PNM has the number ${pnmNumber}` : 'No name or PNM number';
  }
  if (!firstName) return 'Needs a first name';
  if (!lastName) return 'Needs a last name; an initial will do';
  const error =
    fields.firstName.safeParse(firstName).error ?? fields.lastName.safeParse(lastName).error;
  return error?.issues[0]?.message ?? null;
}

const introduce = (pnm: Pnm) => ({
  name: fullName(pnm),
  about: [pnm.pnmNumber && `#${pnm.pnmNumber}`, pnm.hometown, pnm.phone ?? pnm.email]
    .filter(Boolean)
    .join(' · '),
});

const candidateOf = ({ known: { key, pnm, before, row }, reason }: Likeness) => ({
  ...introduce(pnm),
  key,
  row: before ? null : row,
  reason,
});

const ANSWERS = { add: ADD_AS_NEW, skip: SKIP_ROW, ask: null };

/** Who the row is taken to be, given the user's answer. One that is no longer on offer is void. */
function decide(match: Match, answer: string | undefined): Known | 'add' | 'skip' | 'ask' {
  if (answer === SKIP_ROW) return 'skip';
  if (match.kind === 'same') return answer === ADD_AS_NEW ? 'add' : match.known;
  const picked = match.likenesses.find(({ known }) => known.key === answer);
  return picked?.known ?? (match.kind === 'new' || answer === ADD_AS_NEW ? 'add' : 'ask');
}

/** Works out what each row does, in order, so that a row also meets the people above it. */
export function* planImport(
  layout: Layout,
  { chapter, pnms, memberId, now, newId }: ImportContext,
  choices: readonly Choice[] = [],
): Steps<ImportPlan> {
  const roster = rosterOf();
  const readEntry = entryReader(layout, chapter, now);
  const choiceFor = new Map(choices.map((choice) => [choice.row, choice]));

  function add(entry: Entry, row: number): Partial<RowReport> {
    const { firstName, lastName, stage } = entry;
    const origin = { id: newId(), source: 'manual', createdBy: memberId, createdAt: now } as const;
    const { pnm, notes } = fillFrom(
      createdPnm({ firstName, lastName, stage }, origin, chapter),
      entry,
    );
    roster.put({ key: `row-${row}`, pnm, before: null, row }, pnm, entry);
    return { outcome: 'created', pnmId: pnm.id, notes: [...entry.notes, ...notes] };
  }

  function update(known: Known, entry: Entry, row: number, take?: string[]): Partial<RowReport> {
    const rival = roster.otherHolder(entry, known);
    const contested = rival && !known.pnm.pnmNumber ? ['pnmNumber'] : [];
    const { pnm, changed, conflicts, notes } = fillFrom(known.pnm, entry, take, contested);
    if (rival) notes.push(`${fullName(rival.pnm)} has the number ${entry.pnmNumber}`);
    if (entry.stage && entry.stage !== pnm.stage) notes.push(`Stays in the stage ${pnm.stage}`);
    if (changed.length > 0) roster.put(known, { ...pnm, updatedAt: now });
    const who = known.row === null ? 'Already in the chapter' : `Same person as row ${known.row}`;
    known.row ??= row;
    return {
      outcome: changed.length > 0 ? 'updated' : 'unchanged',
      pnmId: pnm.id,
      name: fullName(pnm),
      reason: changed.length > 0 ? `${who}. Changes: ${changed.join(', ')}` : who,
      conflicts,
      notes: [...entry.notes, ...notes],
    };
  }

  function readRow(row: TableRow) {
    const reason = furniture(row, layout);
    return { row, reason, entry: reason ? null : readEntry(row) };
  }

  function planRow({ row, reason, entry }: ReturnType<typeof readRow>): RowReport {
    const skipped: RowReport = {
      row: row.number,
      outcome: 'skipped',
      pnmId: null,
      name: excerpt(row.cells.filter(Boolean).slice(0, 3).join(' ')),
      reason,
      notes: [],
      conflicts: [],
      match: null,
      question: null,
    };
    if (!entry) return skipped;

    const problem = nameProblem(entry);
    // A name that no profile could hold must not be offered as a new name for one.
    if (problem && keysOf(entry).name) return { ...skipped, reason: problem };
    if (!problem) skipped.name = fullName(entry);

    const match = roster.match(entry);
    const { answer, take } = choiceFor.get(row.number) ?? {};
    const decision = decide(match, answer);
    const candidates = match.kind === 'same' ? [] : match.likenesses.map(candidateOf);
    const [closest] = candidates;
    const text = match.kind === 'unclear' ? match.why : `Might be ${closest?.name}`;
    const chosen = typeof decision === 'object' ? decision.key : ANSWERS[decision];
    const line: RowReport = {
      ...skipped,
      match: match.kind === 'same' ? { ...introduce(match.known.pnm), canAdd: !problem } : null,
      question: closest ? { text, candidates, canAdd: !problem, answer: chosen } : null,
    };

    if (typeof decision === 'object')
      return { ...line, ...update(decision, entry, row.number, take) };
    if (decision === 'skip') return { ...line, reason: 'Left out by choice' };
    if (decision === 'ask') return { ...line, reason: text };
    if (problem) return { ...line, reason: problem };
    const flag = closest ? `Possible duplicate of ${closest.name}: ${closest.reason}` : null;
    return { ...line, ...add(entry, row.number), reason: flag };
  }

  const read = yield* mapInSteps(layout.body, readRow);
  const entries = read.flatMap(({ entry }) => entry ?? []);
  // A sieve costs about as much for a row as it saves for a PNM.
  const dependsOn = pnms.length > entries.length ? yield* sieveFor(entries) : () => true;
  yield* mapInSteps(pnms, (pnm) => dependsOn(pnm) && roster.putStored(pnm));
  const rows = yield* mapInSteps(read, planRow);
  const people = [...roster.everyone.values()].filter(({ row }) => row !== null);
  return { rows, people, dependsOn };
}
