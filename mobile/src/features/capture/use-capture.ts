import { withHandEdit, type PnmDraft } from '@chapter/domain/capture/draft';
import { profileIn } from '@chapter/domain/capture/form';
import { TEXT_FIELDS } from '@chapter/domain/capture/reading';
import { newPnm, type NewPnm } from '@chapter/domain/pnms/schema';
import { useForm } from '@/ui/form/use-form';
import { useSteady } from '@/ui/use-steady';
import { useDraft } from './use-draft';
import { useLeftFields } from './use-left-fields';
import { useLineReader } from './use-line-reader';

/** The add form: the line fills its fields, a hand edit outranks the line, and both are stored. */
export function useCapture(openedWith: string, onSubmit: (profile: NewPnm) => Promise<void>) {
  const { read, vocabulary, isSeveralPeople } = useLineReader();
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
    setLine: (line: string) => draft.type(line, () => void change((typed) => typed)),
    leaveLine: useSteady(() => leave(TEXT_FIELDS, draft.current())),
    isSeveralPeople,
  };
}
