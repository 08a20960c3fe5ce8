import { useEffect, useMemo, useRef, useState } from 'react';
import { afterPaint } from '../after-paint';

const SLOW_STEP_MS = 30;
/** A little longer than the gap between two keys. */
const PAUSE_MS = 200;

let isQuickDevice = false;

/**
 * The rows that may be drawn now: as far as adds at most `step` to those on screen. The rest follow
 * a step each frame, so that no single draw is long enough to hold up a key or a tap. Until a device
 * has drawn a step quickly, it leaves the rest for a pause in typing.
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

  const lastStep = useRef<{ rows: unknown; startedAt: number }>(undefined);
  useEffect(() => {
    const last = lastStep.current?.rows === rows ? lastStep.current : undefined;
    const isPartway = shown.length < rows.length;
    if (last && isPartway) isQuickDevice = Date.now() - last.startedAt < SLOW_STEP_MS;
    if (shown.length === drawn.size && shown.every(({ key }) => drawn.has(key))) return;
    const next = () => {
      lastStep.current = { rows, startedAt: Date.now() };
      setDrawn(new Set(shown.map(({ key }) => key)));
    };
    return afterPaint(next, { delayMs: isPartway && !last && !isQuickDevice ? PAUSE_MS : 0 });
  }, [rows, shown, drawn]);

  return shown;
}
