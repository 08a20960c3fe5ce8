import { useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';
import { ChipsInput, type ChipsOptions } from './ChipsInput';
import { useField, type FieldProps } from './use-field';

/** A list of free text, such as tags. */
export function ChipsField(props: FieldProps & ChipsOptions) {
  const { name, ...options } = props;
  const input = useRef<TextInput>(null);
  const focus = useCallback(() => input.current?.focus(), []);
  const { value, setValue, error } = useField<string[]>(props, focus);
  return <ChipsInput {...options} ref={input} value={value} onChange={setValue} error={error} />;
}
