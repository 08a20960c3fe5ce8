import { startTransition } from 'react';

/**
 * Runs `update` with the next frame, so that what it sets is drawn after that frame is painted. The
 * draw gives way to typing unless `whole` is set. Returns a way to cancel.
 */
export function afterPaint(update: () => void, { whole = false } = {}): () => void {
  const frame = requestAnimationFrame(() => (whole ? update() : startTransition(update)));
  return () => cancelAnimationFrame(frame);
}
