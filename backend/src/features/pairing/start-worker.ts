import { Worker } from 'node:worker_threads';

/** The build puts the worker beside the bundle; from source, as in tests, tsx compiles it. */
export function startSolverWorker(): Worker {
  const here = import.meta.url;
  if (!here.endsWith('.ts')) return new Worker(new URL('solver.worker.js', here));
  // tsx's CommonJS entry can't find its own loader, so this has to be import() and not require().
  return new Worker(
    `import('tsx/esm/api').then((tsx) => tsx.tsImport('./solver.worker.ts', ${JSON.stringify(here)}))`,
    { eval: true },
  );
}
