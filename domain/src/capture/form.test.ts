import { describe, expect, test } from 'vitest';
import { newPnm, pnmEdit } from '../pnms/schema';
import { blankDraft, isBlank, storedDraft, withHandEdit, withLine } from './draft';
import { blankForm, changesIn, mistakesIn, profileIn } from './form';
import { readLine } from './line';

const read = (line) => readLine(line, { now: '2027-01-06' });
const detail = (label, value = 'yes') => ({ label, value });

describe('an edit', () => {
  const before = {
    ...blankForm(),
    firstName: 'Jamie',
    phone: '202-555-0143',
    interests: ['Golf', 'Guitar'],
    details: [detail('Legacy'), detail('Transfer')],
  };

  test('is empty when nothing changed, or only an empty detail was added', () => {
    const details = [...before.details, detail('', ' ')];
    expect(changesIn(before, { ...before, details })).toEqual({});
  });

  test('holds only the changed fields, with lists as additions and removals', () => {
    const after = { ...before, phone: '', gpa: '3,4', interests: ['Golf'], tags: ['legacy'] };
    expect(pnmEdit.parse(changesIn(before, after))).toEqual({
      phone: null,
      gpa: 3.4,
      removeInterests: ['Guitar'],
      addTags: ['legacy'],
    });
  });

  test("keeps someone else's changes to the details", () => {
    const after = { ...before, details: [...before.details, detail('Mine')] };
    expect(changesIn(before, after, [detail('Legacy'), detail('Theirs')])).toEqual({
      details: [detail('Legacy'), detail('Mine'), detail('Theirs')],
    });
  });
});

test('a field that was left is faulted only for what is in it', () => {
  const form = { ...blankForm(), gpa: '4.5', phone: '202' };
  expect(mistakesIn(form, ['firstName', 'gpa'])).toEqual({ gpa: 'GPA must be 0.00–4.00' });
});

test('a stored draft keeps its hand corrections as the line goes on', () => {
  const typed = withLine(blankDraft(), 'jamie rivers, likes golf and guitar', read);
  const edit = { firstName: 'Jaymie', interests: ['Guitar'], tags: ['legacy'] };
  const stored = storedDraft.parse(JSON.parse(JSON.stringify(withHandEdit(typed, edit, read))));
  const draft = withLine({ ...blankDraft(), ...stored }, `${stored.line}, 3.4`, read);
  expect(newPnm.parse(profileIn(draft))).toMatchObject({ ...edit, lastName: 'Rivers', gpa: 3.4 });
  expect([isBlank(draft), isBlank(withLine(typed, ' ', read))]).toEqual([false, true]);
});
