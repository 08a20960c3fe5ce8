import { Worker } from 'node:worker_threads';

/**
 * Starts `features/<feature>/<name>.worker.ts`. The build puts each worker beside the bundle; from
 * source, as in tests, tsx compiles it.
 */
export function startWorker(feature: string, name: string): Worker {
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(new URL(`${name}.worker.js`, import.meta.url));
  const source = new URL(`features/${feature}/${name}.worker.ts`, import.meta.url).href;
  return new Worker(
    `require('tsx/esm/api').tsImport(${JSON.stringify(source)}, ${JSON.stringify(import.meta.url)})`,
    { eval: true },
  );
}
