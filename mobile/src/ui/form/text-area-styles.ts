import type { TextStyle, ViewStyle } from 'react-native';
import { size } from '../theme';

/** A phone's box grows with its text. */
export const textAreaStyles: { box?: ViewStyle; input: TextStyle } = {
  input: { minHeight: size.control * 2, textAlignVertical: 'top' },
};
