import { describe, expect, test } from 'vitest';
import { DEFAULT_PNM_STAGES } from '../chapters/stages';
import { conversionOf } from './conversion';
import { weekAtOffset } from './dashboard';
import { doorEvent } from './door-event';

test.each([
  ['2027-01-03T02:00:00.000Z', 0, '2027-01-03T00:00:00.000Z', '2027-01-10T00:00:00.000Z'],
  ['2027-01-03T02:00:00.000Z', -300, '2026-12-27T05:00:00.000Z', '2027-01-03T05:00:00.000Z'],
  ['2027-01-09T20:00:00.000Z', 330, '2027-01-09T18:30:00.000Z', '2027-01-16T18:30:00.000Z'],
])('the week around %s at offset %i', (now, offset, from, to) => {
  expect(weekAtOffset(now, offset)).toEqual({ from, to });
});

describe('conversion', () => {
  /** Each path is the stages that one PNM has been in. */
  function convert(...paths: string[][]) {
    const pnms = paths.map((path, at) => ({ id: `${at}`, stage: path.at(-1) }));
    const log = paths.flatMap((path, at) =>
      path.slice(1).map((toStage, step) => ({ pnmId: `${at}`, fromStage: path[step], toStage })),
    );
    const { steps, cut } = conversionOf(DEFAULT_PNM_STAGES, pnms, log);
    return { reached: steps.map(({ reached }) => reached), cut };
  }

  test('a cut PNM stays in the stages that they reached', () => {
    expect(convert(['New'], ['New', 'Met', 'Cut'])).toEqual({ reached: [2, 1, 0, 0, 0], cut: 1 });
  });

  test('a skipped stage is passed, and a stage visited twice counts once', () => {
    expect(convert(['New', 'Final round'], ['New', 'Met', 'New', 'Met']).reached).toEqual([
      2, 2, 1, 1, 0,
    ]);
  });

  test('a deleted stage and a cut that was taken back leave no trace', () => {
    expect(convert(['New', 'Coffee', 'Cut', 'New'])).toEqual({ reached: [1, 0, 0, 0, 0], cut: 0 });
  });
});

describe('the door', () => {
  const at = (hour) => new Date(Date.UTC(2027, 0, 6, hour)).toISOString();
  const events = [
    { title: 'Last night', startAt: at(-3), endAt: at(1) },
    { title: 'Tabling', startAt: at(9), endAt: at(17) },
    { title: 'Lunch', startAt: at(12), endAt: at(13) },
    { title: 'Tomorrow', startAt: at(30), endAt: at(32) },
  ];

  test.each([
    [0, 'Last night'],
    [8, 'Tabling'],
    [12, 'Lunch'],
    [14, 'Tabling'],
    [18, undefined],
  ])('at %i:00 is that of %s', (hour, title) => {
    expect(doorEvent(events, at(hour), { from: at(0), to: at(24) })?.title).toBe(title);
  });
});
