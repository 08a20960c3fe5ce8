import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { useKeyboardTop } from './keyboard';

const report = (event: string, screenY = 844) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

test('knows of a keyboard that was up before it mounted, and follows it down', () => {
  expect(Keyboard.isVisible()).toBe(false);
  report('keyboardDidShow', 500);
  const { result } = renderHook(useKeyboardTop);
  expect(result.current).toBe(500);
  report('keyboardWillShow', 460);
  expect(result.current).toBe(460);
  report('keyboardDidHide');
  expect(result.current).toBeUndefined();
});
