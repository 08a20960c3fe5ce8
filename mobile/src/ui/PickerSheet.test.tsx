import { fireEvent, render, screen } from '@testing-library/react-native';
import { PickerSheet } from './PickerSheet';
import { ThemeProvider } from './theme';

const items = [
  ...Array.from({ length: 5000 }, (_, i) => ({ id: `m${i}`, title: `Member ${i}` })),
  { id: 'jose', title: "José O'Neil", subtitle: 'Biology' },
];

beforeEach(() => jest.useFakeTimers());

function open(props) {
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  render(
    <ThemeProvider scheme="light">
      <PickerSheet visible title="Hosts" items={items} {...handlers} {...props} />
    </ThemeProvider>,
  );
  return handlers;
}
const search = async (text) => fireEvent.changeText(await screen.findByLabelText('Search'), text);

it('draws few of 5,000 rows, and finds one by words in any order without accents', async () => {
  const { onPick, onClose } = open({});
  expect((await screen.findAllByText(/^Member/)).length).toBeLessThan(100);
  await search('oneil bio jose');
  fireEvent.press(await screen.findByText("José O'Neil"));
  expect(onPick).toHaveBeenCalledWith(['jose']);
  expect(onClose).toHaveBeenCalled();
});

it('keeps ticks that a search has hidden, and selects all of what is shown only', async () => {
  const { onPick } = open({ multiple: true, selected: ['m1'] });
  await search('jose');
  await screen.findByText("José O'Neil");
  fireEvent.press(screen.getByText('Select all'));
  fireEvent.press(await screen.findByText('Done (2)'));
  expect(onPick).toHaveBeenCalledWith(['m1', 'jose']);
});

it('changes nothing when closed', async () => {
  const { onPick, onClose } = open({ multiple: true });
  fireEvent.press(await screen.findByText('Member 0'));
  fireEvent.press(screen.getByLabelText('Close'));
  expect(onClose).toHaveBeenCalled();
  expect(onPick).not.toHaveBeenCalled();
});
