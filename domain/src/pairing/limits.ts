import { Refusal } from '../api/refusal';

export const MAX_PLAN_PNMS = 1000;
const MAX_PLAN_ACTIVES = 500;
export const MAX_ROTATIONS = 12;
/** A plan is one row in each phone's cache, where an entry has to stay under 1 MB. */
const MAX_PAIRS = 6000;

const tooLarge = (message: string) => new Refusal(400, 'plan_too_large', message);

export function checkPlanSize(pnms: number, actives: number, rotations: number): void {
  if (pnms > MAX_PLAN_PNMS) {
    throw tooLarge(
      `A plan takes at most 1,000 PNMs, and this one has ${pnms}. List the PNMs expected at the event`,
    );
  }
  if (actives > MAX_PLAN_ACTIVES) {
    throw tooLarge(`A plan takes at most ${MAX_PLAN_ACTIVES} actives, and this one has ${actives}`);
  }
  if (pnms * rotations > MAX_PAIRS) {
    throw tooLarge(`With ${pnms} PNMs, use at most ${Math.floor(MAX_PAIRS / pnms)} rotations`);
  }
}
