import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { List } from './List';
import { ThemeProvider } from './theme';

beforeEach(() => jest.useFakeTimers());

const named = (name, count) => Array.from({ length: count }, (_, at) => `${name} ${at}`);
const matches = (items, columns = 1) => (
  <ThemeProvider scheme="light">
    <List
      query="a"
      items={items}
      columns={columns}
      keyOf={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
    />
  </ThemeProvider>
);
const drawn = () => screen.queryAllByText(/^A/).length;

function drawAll() {
  for (let before = -1; before !== drawn();) {
    before = drawn();
    act(() => jest.runAllTimers());
  }
}

it('keeps a scrolled search at its length when several matches arrive above', () => {
  render(matches(named('Ava', 40)));
  drawAll();
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0], {
    nativeEvent: {
      contentOffset: { y: 1000 },
      contentSize: { height: 1600 },
      layoutMeasurement: { height: 600 },
    },
  });
  drawAll();
  expect(drawn()).toBe(40);

  screen.rerender(matches([...named('Abby', 5), ...named('Ava', 40)]));
  expect(drawn()).toBeGreaterThanOrEqual(40);
  drawAll();
  expect(drawn()).toBe(45);
});

it.each([5, 6, 7])('leaves room for rounding in a line of %i matches', (columns) => {
  render(matches(['Ava'], columns));
  let cell = screen.getByText('Ava');
  while (!StyleSheet.flatten(cell.props.style)?.width) cell = cell.parent;
  const line = parseFloat(StyleSheet.flatten(cell.props.style).width) * columns;
  expect(line).toBeLessThan(99.99);
  expect(line).toBeGreaterThan(99.5);
});
