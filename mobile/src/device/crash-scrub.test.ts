import { expect, test } from 'vitest';
import { scrubReport } from './crash-scrub';

const PRIVATE = 'Ava Stone 555-0142';

test('a report keeps the kind of error and its place in the code, and nothing else', () => {
  const frame = { function: 'PnmRow', lineno: 12, colno: 345 };
  const report = scrubReport({
    event_id: 'e1',
    release: '1.0.0',
    message: PRIVATE,
    transaction: '/app/pnms/ava',
    user: { email: 'ava@example.edu' },
    request: { url: 'https://rush.example/app/pnms?q=ava', headers: { Authorization: 'secret' } },
    breadcrumbs: [{ message: PRIVATE }],
    extra: { note: PRIVATE },
    tags: { name: PRIVATE },
    contexts: { device: { name: "Ava's phone" } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: `Cannot read ${PRIVATE}`,
          mechanism: { type: 'onerror', handled: false, data: { target: PRIVATE } },
          stacktrace: {
            frames: [
              {
                ...frame,
                filename: 'https://rush.example/index-1a.js?token=a/b',
                vars: { PRIVATE },
              },
              { function: 'Ava', filename: 'her dorm' },
              { function: '?', filename: 'https://rush.example/app/reset?token=secret.js' },
            ],
          },
        },
        { type: PRIVATE, value: PRIVATE },
      ],
    },
  });
  expect(report).toEqual({
    event_id: 'e1',
    release: '1.0.0',
    sdk: { settings: { infer_ip: 'never' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'Message withheld',
          mechanism: { type: 'onerror', handled: false },
          stacktrace: { frames: [{ ...frame, filename: 'app:///index-1a.js' }] },
        },
        { type: 'Error', value: 'Message withheld', stacktrace: { frames: [] } },
      ],
    },
  });
});

test('a report that is only text is dropped', () => {
  expect(scrubReport({ message: PRIVATE })).toBeNull();
});
