import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { Checkbox } from './Checkbox';

beforeEach(() => jest.useFakeTimers());

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));

it('acts on the first tap of a pair, and holds up no other control', async () => {
  const [save, cancel] = [jest.fn(), jest.fn()];
  render(
    <>
      <Button label="Save" onPress={save} />
      <Button label="Cancel" onPress={cancel} />
    </>,
  );
  await press('button', 'Save');
  await press('button', 'Save');
  await press('button', 'Cancel');
  expect(save).toHaveBeenCalledTimes(1);
  expect(cancel).toHaveBeenCalledTimes(1);

  await wait();
  await press('button', 'Save');
  expect(save).toHaveBeenCalledTimes(2);
});

it('ignores taps until its work has finished', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);
  await press('button', 'Save');
  await wait();
  await press('button', 'Save');
  expect(save).toHaveBeenCalledTimes(1);

  finish();
  await wait();
  await press('button', 'Save');
  expect(save).toHaveBeenCalledTimes(2);
});

it('lets a tick be taken back at once', async () => {
  const change = jest.fn();
  render(<Checkbox label="Done" checked={false} onChange={change} />);
  await press('checkbox', 'Done');
  await press('checkbox', 'Done');
  expect(change).toHaveBeenCalledTimes(2);
});
