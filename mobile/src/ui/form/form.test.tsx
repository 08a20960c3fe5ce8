import { invalid } from '@chapter/domain/api/refusal';
import { requiredLine } from '@chapter/domain/common/fields';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderScreen, settle, typeInto } from '@testing/render-screen';
import { Platform } from 'react-native';
import * as z from 'zod';
import { useNavigator } from '@/navigation/use-navigator';
import { Page } from '../Page';
import { ChipsField } from './ChipsField';
import { DateTimeField } from './DateTimeField';
import { Form } from './Form';
import { PickerField } from './PickerField';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';
import { useDiscardGuard } from './use-discard-guard';
import { useForm } from './use-form';

const schema = z.object({
  title: requiredLine('Title', 20),
  tags: z.array(z.string().max(8, 'That tag is too long')),
  hostId: z.string().nullable(),
  dueAt: z.string().nullable(),
});

async function open(save = jest.fn()) {
  function Editor() {
    const { goBack } = useNavigator();
    const form = useForm({
      schema,
      initialValues: { title: '', tags: [], hostId: null, dueAt: null },
      onSubmit: (parsed) => {
        save(parsed);
        goBack();
      },
    });
    useDiscardGuard(form.dirty);
    return (
      <Form form={form}>
        <Page title="Editor" footer={<SubmitButton label="Save" />}>
          <TextField name="title" label="Title" />
          <ChipsField name="tags" label="Tags" suggestions={['Legacy']} />
          <PickerField name="hostId" label="Host" items={[{ id: 'm1', title: 'Ava Stone' }]} />
          <DateTimeField name="dueAt" label="Due" />
        </Page>
      </Form>
    );
  }
  return { save, ...(await renderScreen(<Editor />)) };
}

test('errors wait for the first try, then clear as they are fixed', async () => {
  const { save } = await open();
  await typeInto('Tags', 'far too long');
  expect(screen.queryByText('That tag is too long')).toBeNull();
  await press('Save');
  expect(screen.getByText('Title is required')).toBeOnTheScreen();
  expect(screen.getByText('That tag is too long')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
  await typeInto('Title', 'Mixer');
  expect(screen.queryByText('Title is required')).toBeNull();
});

test('a save gets parsed values, with a chip still being typed, and leaves unasked', async () => {
  const { save, wentBack } = await open();
  await typeInto('Title', '  Taco   night ');
  await press('Legacy');
  await typeInto('Tags', 'legacy, Band');
  await press('Host: Choose');
  await press(/Ava Stone/);
  await press('Save');
  expect(save).toHaveBeenCalledWith({
    title: 'Taco night',
    tags: ['Legacy', 'Band'],
    hostId: 'm1',
    dueAt: null,
  });
  expect(wentBack()).toBe(true);
});

test.each([
  ['a field', invalid('title', 'That title is taken')],
  ['a field that the form lacks', invalid('eventId', 'That event is gone')],
  ['the connection', new Error("You're offline")],
])('a failure about %s is shown once, and the typing stays', async (_about, error) => {
  await open(
    jest.fn(() => {
      throw error;
    }),
  );
  await typeInto('Title', 'Mixer');
  await press('Save');
  expect(screen.getByText(error.message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mixer');
});

test('Back asks before it discards typing', async () => {
  const { wentBack } = await open();
  await typeInto('Title', 'Mixer');
  await press('Back');
  expect(wentBack()).toBe(false);
  await press('Discard');
  expect(wentBack()).toBe(true);
});

test("a time comes from the platform's own picker", async () => {
  const chosen = new Date(2027, 0, 6, 20, 30);
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, chosen));
  await open();
  await press('Due: Choose');
  if (Platform.OS === 'ios') {
    await settle(() =>
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, chosen),
    );
  }
  expect(screen.getByText('Wed, Jan 6, 2027 · 8:30 PM')).toBeOnTheScreen();
});
