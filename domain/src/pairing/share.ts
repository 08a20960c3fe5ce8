import { fold } from '../common/fold';
import { compareText, groupBy } from '../common/lists';
import { fullName } from '../pnms/schema';
import { NOTHING_IN_COMMON, type Explained } from './review';

/** By rotation, then active, then PNM: the order in which people look for their own line. */
export function inReadingOrder<Line extends Explained>(pairs: readonly Line[]): Line[] {
  return pairs
    .map((pair) => ({
      pair,
      key: fold(`${pair.member.displayName} ${pair.memberId} ${fullName(pair.pnm)}`),
    }))
    .sort((a, b) => a.pair.rotation - b.pair.rotation || compareText(a.key, b.key))
    .map(({ pair }) => pair);
}

const topicsOf = ({ reason }: Explained): string => (reason === NOTHING_IN_COMMON ? '' : reason);

/** Shared plans hold pairs alone: why someone is unpaired can give away a "don't pair". */
export function planAsText(title: string, pairs: readonly Explained[]): string {
  const line = (pair: Explained) =>
    `${pair.member.displayName}: ${fullName(pair.pnm)}${topicsOf(pair) && ` (${topicsOf(pair)})`}`;
  const rotations = [...groupBy(inReadingOrder(pairs), ({ rotation }) => rotation)].map(
    ([rotation, lines]) => [`Rotation ${rotation}`, ...lines.map(line)].join('\n'),
  );
  return [`Pairings for ${title}`, ...rotations].join('\n\n');
}

export const planAsTable = (pairs: readonly Explained[]): string[][] => [
  ['Rotation', 'Active', 'PNM', 'PNM number', 'Score', 'Talk about'],
  ...inReadingOrder(pairs).map((pair) => [
    String(pair.rotation),
    pair.member.displayName,
    fullName(pair.pnm),
    pair.pnm.pnmNumber ?? '',
    pair.ground.score.toFixed(2),
    topicsOf(pair),
  ]),
];
