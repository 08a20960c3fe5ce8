import { space } from '@/ui/theme';

export const GUTTER = space.md;
const NARROWEST = 250;
const WIDEST_ON_PHONE = 310;
const EDGE = 56;
const EDGE_SPEED = 0.7;
const INTENT = 12;

/** Columns share the width if they all fit. Otherwise the next one peeps in, to show there is more. */
export function columnWidthFor(boardWidth: number, count: number): number {
  const share = (boardWidth - 2 * GUTTER) / count;
  return share >= NARROWEST ? share : Math.min(boardWidth * 0.8, WIDEST_ON_PHONE);
}

/** `x` counts from the start of the scrolled content. */
export function columnAt(x: number, columnWidth: number, count: number): number {
  'worklet';
  return Math.min(count - 1, Math.max(0, Math.floor((x - GUTTER) / columnWidth)));
}

/** Points a millisecond, negative to the left. A card picked up near an edge scrolls nothing yet. */
export function edgeSpeed(x: number, startX: number, boardWidth: number): number {
  'worklet';
  const pastRight = x - Math.max(boardWidth - EDGE, Math.min(startX + INTENT, boardWidth - INTENT));
  const pastLeft = Math.min(EDGE, Math.max(startX - INTENT, INTENT)) - x;
  if (pastRight > 0) return EDGE_SPEED * Math.min(1, 0.3 + pastRight / EDGE);
  return pastLeft > 0 ? -EDGE_SPEED * Math.min(1, 0.3 + pastLeft / EDGE) : 0;
}
