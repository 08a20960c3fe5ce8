import { setImmediate } from 'node:timers/promises';
import type { Steps } from '@chapter/domain/common/steps';

const SLICE_MS = 10;

/** Runs long work in slices, and lets other requests be served between them. */
export async function paced<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await setImmediate();
    const end = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < end);
  }
}
