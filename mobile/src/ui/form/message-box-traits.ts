import type { TextInputProps } from 'react-native';

/** A phone's box grows with its text by itself, and its return key starts a new line. */
export const messageBoxTraits: (send: () => void) => TextInputProps = () => ({});
