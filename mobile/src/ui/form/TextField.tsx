import { memo, useCallback, useImperativeHandle, useRef } from 'react';
import isEqual from 'react-fast-compare';
import type { TextInput } from 'react-native';
import { useSteady } from '../use-steady';
import { Input, type InputProps } from './Input';
import { useField, useFormState, type FieldProps } from './use-field';

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'value' | 'error' | 'suggestions'> & {
    suggestions?: (typed: string) => readonly string[];
  };

/** Formik redraws every field at each change to any, so each skips that unless it changed. */
const RestingInput = memo(Input, isEqual);

/** Return moves to the next text field, and from the last one submits. */
export function TextField({ name, ref, onChangeText, suggestions, ...props }: TextFieldProps) {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  const focus = useCallback(() => input.current?.focus(), []);
  const { fields, submit } = useFormState();
  const { value, setValue, error } = useField<string | null>({ name, label: props.label }, focus);

  const advance = useSteady(() => {
    const order = [...fields];
    const later = order.slice(order.findIndex(([other]) => other === name) + 1);
    const next = later.find(([, field]) => field.focus)?.[1];
    if (next) next.focus?.();
    // Choices that follow the last text field deserve a look before the form is sent.
    else if (later.length > 0) input.current?.blur();
    else void submit();
  });
  const change = useSteady((text: string) => {
    setValue(text);
    onChangeText?.(text);
  });

  const returnKey = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    // What react-native-web reads in place of submitBehavior.
    blurOnSubmit: false,
    onSubmitEditing: advance,
  } as const;

  return (
    <RestingInput
      {...(props.multiline ? null : returnKey)}
      {...props}
      ref={input}
      value={value ?? ''}
      error={error}
      suggestions={suggestions?.(value ?? '')}
      onChangeText={change}
    />
  );
}
