import { memo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Input } from '@/ui/form/Input';
import { EXAMPLE_LINE } from './use-line-reader';

interface LineFieldProps {
  initial: string;
  /** False leaves the text as it was. */
  onChange(line: string): boolean;
  onBlur(): void;
}

/** Leaves its text to the platform's own box, so that a keystroke is painted with no redraw. */
export const LineField = memo(function LineField({ initial, onChange, onBlur }: LineFieldProps) {
  const accepted = useRef(initial);
  // Such a box takes a text only as it mounts, so going back to one mounts it again.
  const [start, setStart] = useState({ text: initial, round: 0 });

  function change(line: string) {
    if (onChange(line)) accepted.current = line;
    else setStart({ text: accepted.current, round: start.round + 1 });
  }

  return (
    <Input
      key={start.round}
      label="Type, dictate or paste"
      placeholder={EXAMPLE_LINE}
      defaultValue={start.text}
      onChangeText={change}
      onBlur={onBlur}
      autoFocus={start.round === 0}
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
