import { parentPort } from 'node:worker_threads';
import { planHere, type PlanJob } from './plan-job';

parentPort?.once('message', (job: PlanJob) => parentPort?.postMessage(planHere(job)));
