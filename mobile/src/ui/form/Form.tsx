import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type { FormState } from './use-form';

interface FormProps<Values extends FormikValues> {
  form: FormState<Values>;
  children: ReactNode;
}

/** Draws nothing. Put it around the page or sheet, so that the footer's button is inside it. */
export function Form<Values extends FormikValues>({ form, children }: FormProps<Values>) {
  return <FormikProvider value={form}>{children}</FormikProvider>;
}
