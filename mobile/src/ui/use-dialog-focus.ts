import { useEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

export type UseDialogFocus = (dialog: RefObject<View | null>, onClose: () => void) => void;

/** On a phone, Paper handles Back and screen readers; only the keyboard is left to put away. */
export const useDialogFocus: UseDialogFocus = () => {
  useEffect(() => () => Keyboard.dismiss(), []);
};
