import { useEffect, useMemo, useState } from 'react';
import { afterPaint } from '../after-paint';

/**
 * The rows that may be drawn now: as far as adds at most `step` to those on screen. The rest follow
 * a step each frame, so that no single draw is long enough to hold up a key or a tap.
 */
export function useInSteps<Row extends { key: string }>(rows: readonly Row[], step: number) {
  const [drawn, setDrawn] = useState<ReadonlySet<string>>(new Set());
  const shown = useMemo(() => {
    const tooNew = rows.filter(({ key }) => !drawn.has(key))[step];
    return tooNew ? rows.slice(0, rows.indexOf(tooNew)) : rows;
  }, [rows, drawn, step]);

  useEffect(() => {
    if (shown.length === drawn.size && shown.every(({ key }) => drawn.has(key))) return;
    return afterPaint(() => setDrawn(new Set(shown.map(({ key }) => key))));
  }, [shown, drawn]);

  return shown;
}
