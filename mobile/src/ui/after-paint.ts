import { startTransition } from 'react';

/**
 * Runs `update` once the next frame is painted. The draw that it causes gives way to typing, unless
 * `whole` is set. Returns a way to cancel.
 */
export function afterPaint(update: () => void, { whole = false, delayMs = 0 } = {}): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A frame's own callbacks run before it is painted.
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(() => (whole ? update() : startTransition(update)), delayMs);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
