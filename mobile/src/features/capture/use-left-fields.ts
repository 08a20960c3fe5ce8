import { mistakesIn, type PnmForm } from '@chapter/domain/capture/form';
import type { TextField } from '@chapter/domain/capture/reading';
import { useState } from 'react';
import { useSteady } from '@/ui/use-steady';

/** Points out a mistake once its field has been left, and not while it is half typed. */
export function useLeftFields(values: PnmForm) {
  const [left, setLeft] = useState<Partial<PnmForm>>({});
  const unchanged = (Object.keys(left) as TextField[]).filter(
    (field) => left[field] === values[field],
  );
  return {
    mistakes: mistakesIn(values, unchanged),
    leave: useSteady((fields: readonly TextField[], form: PnmForm = values) =>
      setLeft((earlier) => ({
        ...earlier,
        ...Object.fromEntries(fields.map((field) => [field, form[field]])),
      })),
    ),
  };
}
