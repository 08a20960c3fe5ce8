import { withHandEdit, withLine, type PnmDraft } from '@chapter/domain/capture/draft';
import { profileIn } from '@chapter/domain/capture/form';
import { isSeveralPeople, readLine } from '@chapter/domain/capture/line';
import { TEXT_FIELDS } from '@chapter/domain/capture/reading';
import { newPnm, type NewPnm } from '@chapter/domain/pnms/schema';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useChapter } from '@/data/hooks';
import { useForm } from '@/ui/form/use-form';
import { useDraft } from './use-draft';
import { useLeftFields } from './use-left-fields';
import { useVocabulary } from './use-vocabulary';

export const EXAMPLE_LINE = "Jamie Rivers 202-555-0143 '30 from Austin, TX, econ major, guitar";

/** The add form: the line fills its fields, a hand edit outranks the line, and both are stored. */
export function useCapture(openedWith: string, onSubmit: (profile: NewPnm) => Promise<void>) {
  const merges = useChapter().interestMerges;
  const vocabulary = useVocabulary();
  const [now] = useState(Date.now);
  const options = useMemo(() => ({ now, merges, vocabulary }), [now, merges, vocabulary]);
  const read = (line: string) => readLine(line, options);

  // The reader builds its word lists on first use, which must not fall on a keystroke.
  useEffect(() => void readLine(EXAMPLE_LINE, { now }), [now]);

  const draft = useDraft(openedWith, read);
  const form = useForm({
    schema: newPnm,
    initialValues: draft.initial,
    prepare: () => profileIn(draft.current()),
    onSubmit,
  });
  const { mistakes, leave } = useLeftFields(form.values);
  const change = (edit: (earlier: PnmDraft) => PnmDraft) =>
    form.setValues(draft.change(edit), form.submitCount > 0);

  return {
    form: {
      ...form,
      shownErrors: { ...mistakes, ...form.shownErrors },
      setFieldValue: (name: string, value: unknown) =>
        change((earlier) => withHandEdit(earlier, { [name]: value }, read)),
    },
    draft,
    vocabulary,
    leave,
    /** The typed letter is painted first, and the form follows. */
    setLine: (line: string) =>
      startTransition(() => void change((earlier) => withLine(earlier, line, read))),
    leaveLine: () => leave(TEXT_FIELDS, draft.current()),
    isSeveralPeople: (text: string) => isSeveralPeople(text, options),
  };
}
