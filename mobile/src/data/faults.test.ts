import { expect, test } from 'vitest';
import { simulate } from './testing/simulation';

const seeds = Array.from(
  { length: Number(process.env.SIMULATION_SEEDS ?? 4) },
  (_, index) => index + 1,
);
const steps = Number(process.env.SIMULATION_STEPS ?? 300);

test.each(seeds)(
  'seed %i: through every fault, writes arrive once, phones converge and nothing leaks',
  async (seed) => expect(await simulate({ seed, steps })).toEqual([]),
  steps * 500,
);

test('the simulation fails when receipts are turned off', async () => {
  expect(await simulate({ seed: 1, steps: 400, receipts: false })).toContainEqual(
    expect.stringContaining('was stored, yet is under Not sent: That'),
  );
}, 200_000);
