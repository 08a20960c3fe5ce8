import type { TextInputProps } from 'react-native';
import type * as phone from './message-box-traits';

/** A browser's box has to be told to grow. Enter sends, and Shift+Enter starts a new line. */
export const messageBoxTraits: typeof phone.messageBoxTraits = (send) => ({
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextInputProps['style'],
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  },
});
