import { Worker } from 'node:worker_threads';

/**
 * Starts `features/<feature>/<name>.worker.ts`. The build puts workers beside the bundle; from
 * source, as in tests, tsx compiles them.
 */
export function startWorker(feature: string, name: string): Worker {
  const here = import.meta.url;
  if (!here.endsWith('.ts')) return new Worker(new URL(`${name}.worker.js`, here));
  const source = JSON.stringify([`./features/${feature}/${name}.worker.ts`, here]);
  // tsx's CommonJS entry can't find its own loader, so this has to be import() and not require().
  return new Worker(`import('tsx/esm/api').then((tsx) => tsx.tsImport(...${source}))`, {
    eval: true,
  });
}
