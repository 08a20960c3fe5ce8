import { fieldErrors, Refusal, type FieldErrors } from '@chapter/domain/api/refusal';
import { useFormik, type FormikErrors, type FormikHelpers, type FormikValues } from 'formik';
import { useEffect, useState } from 'react';
import type * as z from 'zod';

export interface FormOptions<Values, Schema extends z.ZodType> {
  /** From `domain`, so that the form and the backend agree. */
  schema: Schema;
  initialValues: Values;
  /** Turns what was typed into the schema's input, where the two differ. */
  prepare?: (values: Values) => unknown;
  /** Gets the schema's output. Whatever it throws is shown, and the typed values stay. */
  onSubmit: (parsed: z.output<Schema>, helpers: FormikHelpers<Values>) => unknown;
}

export interface MountedField {
  label: string;
  /** Only fields that take typing have it. */
  focus?: () => void;
}

/** An error about `interests.2` belongs to the field `interests`. */
export const errorOf = (errors: FieldErrors, name: string): string | undefined =>
  Object.entries(errors).find(([path]) => path === name || path.startsWith(`${name}.`))?.[1];

/** What to say beside the submit button: whatever the user might not see beside a field. */
function summarize(errors: FieldErrors, fields: Map<string, MountedField>): string | undefined {
  const first = [...fields].find(([name]) => errorOf(errors, name))?.[1];
  if (!first) return Object.values(errors)[0];
  return first.focus ? undefined : `Check “${first.label}”`;
}

function useNextDraw(): () => Promise<void> {
  const [waiting, setWaiting] = useState<{ resolve(): void }>();
  useEffect(() => waiting?.resolve(), [waiting]);
  return () => new Promise((resolve) => setWaiting({ resolve }));
}

/** Formik, validated by a zod schema. Errors are keyed by dotted path, as the backend's are. */
export function useForm<Values extends FormikValues, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
) {
  const { schema, initialValues, prepare = (values) => values, onSubmit } = options;
  // In the order in which they were mounted, which is the order on screen.
  const [fields] = useState(() => new Map<string, MountedField>());
  const [saved, setSaved] = useState<Values>();
  const [failure, setFailure] = useState<string>();
  const nextDraw = useNextDraw();

  function check(values: Values): FieldErrors {
    const { error } = schema.safeParse(prepare(values));
    return error ? fieldErrors(error) : {};
  }

  function focusFirst(errors: FieldErrors) {
    [...fields].find(([name]) => errorOf(errors, name))?.[1].focus?.();
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: check,
    validateOnBlur: false,
    async onSubmit(values, helpers) {
      // Otherwise a save that navigates at once could meet a guard that still thinks it dirty.
      await nextDraw();
      try {
        await onSubmit(schema.parse(prepare(values)), helpers);
        setSaved(values);
      } catch (error) {
        const refused = error instanceof Refusal ? (error.fields ?? {}) : {};
        if (Object.keys(refused).length === 0) return setFailure(messageOf(error));
        helpers.setErrors(refused as FormikErrors<Values>);
        focusFirst(refused);
      }
    },
  });

  async function submit(): Promise<void> {
    if (formik.isSubmitting) return;
    setFailure(undefined);
    focusFirst(check(formik.values));
    await formik.submitForm();
  }

  // Nobody is corrected while still typing their first try.
  const shownErrors = (formik.submitCount > 0 ? formik.errors : {}) as FieldErrors;

  return {
    ...formik,
    submit,
    submitForm: submit,
    fields,
    shownErrors,
    problem: failure ?? summarize(shownErrors, fields),
    /** False while saving and once saved, so that a save may navigate past the discard guard. */
    dirty: formik.dirty && !formik.isSubmitting && formik.values !== saved,
  };
}

const messageOf = (error: unknown): string =>
  error instanceof Error && error.message ? error.message : "That didn't save. Try again.";

export type FormState<Values extends FormikValues = FormikValues> = ReturnType<
  typeof useForm<Values, z.ZodType>
>;
