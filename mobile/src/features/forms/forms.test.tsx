import { STARTER_FORM } from '@chapter/domain/forms/rules';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, settle, typeInto } from '@testing/render-screen';
import { sampleEvent } from '@/data/testing/samples';
import { DoorQr } from './DoorQr';
import { EditForm } from './EditForm';
import { FormList } from './FormList';
import { FormPage } from './FormPage';

const form = {
  ...STARTER_FORM,
  id: 'f1',
  chapterId: 'c1',
  published: true,
  publicSlug: 'abc',
  createdAt: '2027-01-06T12:00:00.000Z',
};
const response = {
  id: 'r1',
  formId: 'f1',
  answers: { firstName: 'Jamie', lastName: 'Rivers', major: 'Biology' },
  submittedAt: form.createdAt,
  pnmId: null,
};
const seed = { role: 'exec', rows: { forms: [form], formResponses: [response] } };

test('the list counts responses and opens a form', async () => {
  const { opened } = await renderScreen(<FormList />, seed);
  expect(screen.getByText('1 response · 7 questions')).toBeTruthy();
  await press(/^Interest form/);
  expect(opened).toEqual([{ name: 'InterestForm', params: { id: 'f1' } }]);
});

test('a response shows its answers', async () => {
  await renderScreen(<FormPage params={{ id: 'f1' }} />, seed);
  await press(/^Jamie Rivers/);
  expect(screen.getByText('Biology')).toBeTruthy();
});

test('saving offline says so and keeps what was typed', async () => {
  await renderScreen(<EditForm params={{ from: 'starter' }} />, seed);
  await typeInto(/Title/, 'Spring rush');
  await press('Save form');
  await settle();
  expect(await screen.findByText("You're offline")).toBeTruthy();
  expect(screen.getByDisplayValue('Spring rush')).toBeTruthy();
});

test.each([
  [true, 1],
  [false, 0],
])('with auto-create %s, the door offers %i code', async (autoCreatePnm, count) => {
  const rows = { forms: [{ ...form, autoCreatePnm }], events: [sampleEvent({ id: 'e1' })] };
  await renderScreen(<DoorQr eventId="e1" />, { role: 'active', rows });
  expect(screen.queryAllByText('Show the check-in QR code')).toHaveLength(count);
});
