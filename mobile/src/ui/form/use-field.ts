import { getIn, useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useSteady } from '../use-steady';
import { errorOf, type FormState } from './use-form';

export interface FieldProps {
  /** A key of the form's values, or a dotted path into them. */
  name: string;
  label: string;
  hint?: string;
  /** Adds an asterisk. The schema is what enforces it. */
  required?: boolean;
}

export interface FieldState<Value> {
  value: Value;
  /** The same function on every render. */
  setValue(value: Value): void;
  error: string | undefined;
}

/** `Form` provides what `useForm` returned, through formik's context so that sheets get it too. */
export const useFormState = () => useFormikContext() as FormState;

/** Ties a control to the surrounding `Form`. `focus` must be the same function on every render. */
export function useField<Value>(
  { name, label }: FieldProps,
  focus?: () => void,
): FieldState<Value> {
  const { values, setFieldValue, shownErrors, fields } = useFormState();

  useEffect(() => {
    fields.set(name, { label, focus });
    return () => void fields.delete(name);
  }, [fields, name, label, focus]);

  return {
    value: getIn(values, name) as Value,
    setValue: useSteady((value: Value) => void setFieldValue(name, value)),
    error: errorOf(shownErrors, name),
  };
}
