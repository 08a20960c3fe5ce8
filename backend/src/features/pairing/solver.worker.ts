import { parentPort } from 'node:worker_threads';
import { repair, solve } from '@chapter/domain/pairing/solve';
import type { Job } from './solver';

parentPort?.on('message', ({ kind, problem }: Job) =>
  parentPort?.postMessage({ solve, repair }[kind](problem)),
);
