import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Input } from '@/ui/form/Input';
import { EXAMPLE_LINE } from './use-line-reader';

interface LineFieldProps {
  initial: string;
  /** False leaves the text as it was. */
  onChange(line: string): boolean;
  onBlur(): void;
}

/** Holds its own text, so that a keystroke redraws nothing else before it is painted. */
export const LineField = memo(function LineField({ initial, onChange, onBlur }: LineFieldProps) {
  const [text, setText] = useState(initial);
  return (
    <Input
      label="Type, dictate or paste"
      placeholder={EXAMPLE_LINE}
      value={text}
      onChangeText={(line) => onChange(line) && setText(line)}
      onBlur={onBlur}
      autoFocus
      // A one-line box would run pasted rows together.
      multiline
      autoCorrect={false}
      autoCapitalize="none"
      spellCheck={false}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      // What react-native-web reads in place of submitBehavior.
      blurOnSubmit
      onSubmitEditing={Keyboard.dismiss}
    />
  );
});
