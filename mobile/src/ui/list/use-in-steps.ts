import { useEffect, useMemo, useState } from 'react';
import { afterPaint } from '../after-paint';

/**
 * The rows that may be drawn now: as far as adds at most `step` to those on screen. The rest follow
 * a step each frame, so that no single draw is long enough to hold up a key or a tap.
 * `keepsLength` is for a scrolled list, which would lose its place if it shrank to grow again.
 */
export function useInSteps<Row extends { key: string }>(
  rows: readonly Row[],
  step: number,
  keepsLength: boolean,
) {
  const [drawn, setDrawn] = useState<ReadonlySet<string>>(new Set());
  const shown = useMemo(() => {
    const tooNew = rows.filter(({ key }) => !drawn.has(key))[step];
    if (!tooNew) return rows;
    return rows.slice(0, Math.max(rows.indexOf(tooNew), keepsLength ? drawn.size : 0));
  }, [rows, drawn, step, keepsLength]);

  useEffect(() => {
    if (shown.length === drawn.size && shown.every(({ key }) => drawn.has(key))) return;
    return afterPaint(() => setDrawn(new Set(shown.map(({ key }) => key))));
  }, [shown, drawn]);

  return shown;
}
