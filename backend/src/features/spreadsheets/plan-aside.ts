import { once } from 'node:events';
import type { ImportPlan } from '@chapter/domain/spreadsheets/plan';
import { startWorker } from '../../workers';
import { planHere, type PlanJob } from './plan-job';

/** Up to here, planning takes about as long as starting a worker would. */
const MAX_ROWS_HERE = 1000;

/** One worker at a time, so that many uploads can't use up the memory. */
let turn: Promise<unknown> = Promise.resolve();

async function planInWorker(job: PlanJob): Promise<ImportPlan> {
  const worker = startWorker('spreadsheets', 'plan');
  try {
    worker.postMessage(job);
    const [plan] = await once(worker, 'message');
    return plan;
  } finally {
    void worker.terminate();
  }
}

/** Plans a long sheet in a worker, where it holds up no other request. */
export async function planAside(job: PlanJob): Promise<ImportPlan> {
  if (job.layout.body.length <= MAX_ROWS_HERE) return planHere(job);
  const plan = turn.then(() => planInWorker(job));
  turn = Promise.allSettled([plan]).then(() => undefined);
  return plan;
}
