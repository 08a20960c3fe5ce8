import { PROFILE_FIELDS } from '@chapter/domain/forms/profile';
import { question } from '@chapter/domain/forms/rules';
import { MAX_FIELDS, type FormField } from '@chapter/domain/forms/schema';
import { useState } from 'react';
import { useClient } from '@/data/hooks';
import { ActionSheet } from '@/ui/ActionSheet';
import { Button } from '@/ui/Button';
import { useFormState } from '@/ui/form/use-field';
import { errorOf } from '@/ui/form/use-form';
import { Section } from '@/ui/Section';
import { QuestionCard } from './QuestionCard';
import { asQuestion, type Question } from './question-values';

/** Edits the surrounding form's `fields`, one question open at a time. */
export function Questions({ questions }: { questions: Question[] }) {
  const { newId } = useClient();
  const { setFieldValue, shownErrors, submitCount, isSubmitting } = useFormState();
  const [openKey, setOpenKey] = useState<string>();
  const [adding, setAdding] = useState(false);
  const setQuestions = (next: Question[]) => void setFieldValue('fields', next);
  const without = (index: number) => questions.filter((_, other) => other !== index);

  // Each try to save opens the first question at fault, whose error would otherwise be hidden.
  const [triesSeen, setTriesSeen] = useState(0);
  if (!isSubmitting && triesSeen !== submitCount) {
    setTriesSeen(submitCount);
    const atFault = questions.find((_, index) => errorOf(shownErrors, `fields.${index}`));
    if (atFault) setOpenKey(atFault.key);
  }

  function add(field: FormField) {
    setQuestions([...questions, asQuestion(field)]);
    setOpenKey(field.key);
  }

  const unasked = [...PROFILE_FIELDS].filter(
    ([key]) => !questions.some((asked) => asked.key === key),
  );

  return (
    <Section title="Questions" icon="help-circle-outline" count={questions.length}>
      {questions.map((asked, index) => (
        <QuestionCard
          key={asked.key}
          question={asked}
          index={index}
          isLast={index === questions.length - 1}
          open={asked.key === openKey}
          onToggle={() => setOpenKey(asked.key === openKey ? undefined : asked.key)}
          onMove={(to) => {
            const rest = without(index);
            setQuestions([...rest.slice(0, to), asked, ...rest.slice(to)]);
          }}
          onRemove={() => setQuestions(without(index))}
        />
      ))}
      {questions.length < MAX_FIELDS && (
        <Button label="Add question" icon="add" variant="outline" onPress={() => setAdding(true)} />
      )}
      <ActionSheet
        visible={adding}
        title="Add a question"
        onClose={() => setAdding(false)}
        actions={[
          {
            label: 'Your own question',
            icon: 'create-outline',
            onPress: () => add(question(newId(), '')),
          },
          ...unasked.map(([key, { label, type }]) => ({
            label,
            icon: 'person-outline' as const,
            subtitle: 'Fills the profile',
            onPress: () => add(question(key, label, type)),
          })),
        ]}
      />
    </Section>
  );
}
