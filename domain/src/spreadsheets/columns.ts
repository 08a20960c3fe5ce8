import { fold } from '../common/fold';
import { exportMapping } from './export';
import { guessTarget } from './guess';
import {
  isAboutSomethingElse,
  isBlankHeader,
  isStateHeader,
  meaningsOf,
  referrerHeaders,
} from './headers';
import { guessNames, isWholeName } from './name-columns';
import { isClassStanding, looksLike, mostly } from './shapes';
import { valuesIn, type Table } from './table';
import { isRepeatable, type Target } from './targets';
import { isWholeLine } from './typed-lines';

interface Claim {
  column: number;
  target: Target;
  strength: number;
}

const NAME_TARGETS: Target[] = ['fullName', 'firstName', 'lastName'];

/** Every field that a column could be, by its header where the values don't contradict it. */
function claimsOf(column: number, header: string, cells: string[], stages: Set<string>): Claim[] {
  function fits(target: Target) {
    if (target === 'stage') return mostly(cells, (cell) => stages.has(fold(cell)));
    // Asked for their year, some answer 2030 and some Freshman.
    const isEvidence = (cell: string) => target !== 'gradYear' || !isClassStanding(cell);
    return looksLike(target, cells.filter(isEvidence));
  }
  const meanings = meaningsOf(header);
  const claims = meanings
    .filter(({ target, needsProof, strength }) => {
      // "Graduation year" over a few bad values is still that, and each row will say what is wrong.
      const isClear = strength === 4 && cells.every((cell) => /\d/.test(cell));
      return !needsProof || isClear || fits(target);
    })
    // An empty column loses its field to one that is filled in.
    .map(({ target, strength }) => ({ column, target, strength: cells.length ? strength : 0.1 }));
  if (claims.length > 0 || isAboutSomethingElse(header)) return claims;

  // Under a header that means nothing to us, only an email or a written-out phone is unmistakable.
  const target = guessTarget(cells);
  const isSure = target === 'email' || (target === 'phone' && cells.some((c) => /\D/.test(c)));
  return target && (isSure || isBlankHeader(header)) ? [{ column, target, strength: 0.5 }] : [];
}

/** "Name" beside "Last name" is the first name, and "Preferred name" yields to a full name. */
function settleNames(mapping: Target[], headers: readonly string[], sample: Table): void {
  const [full = -1, first = -1, last = -1] = NAME_TARGETS.map((name) => mapping.indexOf(name));
  if (full < 0 || (first >= 0 && last >= 0)) return;
  const isWhole = mostly(valuesIn(sample, full), isWholeName);
  if (first < 0 && last < 0) {
    // A "Name" that is merged over two columns leaves the second with no header, or the same.
    const next = full + 1;
    const isSpanned = mapping[next] === 'detail' && ['', headers[full]].includes(headers[next]);
    const names = isSpanned && !isWhole ? guessNames(sample, [full, next]) : new Map();
    if (names.size === 2) for (const [column, target] of names) mapping[column] = target;
  } else if (isWhole) mapping[Math.max(first, last)] = 'detail';
  else mapping[full] = first < 0 ? 'firstName' : 'lastName';
}

/** A lone column with no header, or with more than names under "Name", is read as typed lines. */
const isFreeText = (header: string, cells: string[]) =>
  cells.some(isWholeLine) || (header === '' && guessTarget(cells) === null);

/** What each column holds. `headers` has an entry for each, empty where there is no header. */
export function recogniseColumns(
  headers: readonly string[],
  sample: Table,
  stages: readonly string[],
): Target[] {
  const exported = exportMapping(headers);
  if (exported) return exported;

  const [onlyHeader] = headers.length === 1 ? headers : [];
  if (onlyHeader !== undefined && isFreeText(onlyHeader, valuesIn(sample, 0))) return ['line'];

  const mapping = headers.map((): Target => 'detail');
  const stageKeys = new Set(stages.map(fold));
  const referrers = referrerHeaders(headers);
  const claims = headers
    .flatMap((header, column) =>
      referrers.includes(header)
        ? []
        : claimsOf(column, header, valuesIn(sample, column), stageKeys),
    )
    .sort((a, b) => b.strength - a.strength);
  for (const { column, target } of claims) {
    const isFree = !mapping.includes(target) || (isRepeatable(target) && target !== 'hometown');
    if (mapping[column] === 'detail' && isFree) mapping[column] = target;
  }

  const [town, state] = [mapping.indexOf('hometown'), headers.findIndex(isStateHeader)];
  const hasState = (cell: string) => cell.includes(',');
  if (town >= 0 && state > town && !mostly(valuesIn(sample, town), hasState)) {
    mapping[state] = 'hometown';
  }

  if (!mapping.some((target) => NAME_TARGETS.includes(target))) {
    // Among headers that we understand, a strange one such as "Dorm" is not the name.
    const isForeign = headers.every((header) => meaningsOf(header).length === 0);
    const mayBeName = (header: string) =>
      isBlankHeader(header) ||
      ((isForeign || /\bnames?\b/i.test(header)) && !isAboutSomethingElse(header));
    const free = headers.flatMap((header, column) =>
      mapping[column] === 'detail' && mayBeName(header) ? column : [],
    );
    for (const [column, target] of guessNames(sample, free)) mapping[column] = target;
  }
  settleNames(mapping, headers, sample);
  return mapping;
}
