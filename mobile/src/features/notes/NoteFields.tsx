import { interestsMentioned } from '@chapter/domain/capture/mentions';
import { editList } from '@chapter/domain/common/lists';
import { EMPTY_NOTE_MESSAGE, noteEdit, saysSomething } from '@chapter/domain/notes/schema';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/form/Input';
import { Inline } from '@/ui/Layout';
import { StarsInput } from '@/ui/Stars';
import { InterestPicker } from '../interests/InterestPicker';
import type { NoteContent } from './use-note-draft';

/** Why this note can't be saved, if it can't. */
export function complaintAbout(content: NoteContent): string | undefined {
  const { data, error } = noteEdit.safeParse(content);
  if (!data) return error.issues[0]?.message;
  return saysSomething(data) ? undefined : EMPTY_NOTE_MESSAGE;
}

interface NoteFieldsProps {
  value: NoteContent;
  onChange(value: NoteContent): void;
  error?: string;
  placeholder?: string;
  /** The button that saves. */
  action: ReactNode;
}

export function NoteFields({ value, onChange, error, placeholder, action }: NoteFieldsProps) {
  const [asked, setAsked] = useState(false);
  const suggesting = asked || value.suggestedInterests.length > 0;

  const [now] = useState(Date.now);
  const text = useDeferredValue(value.text);
  const mentioned = useMemo(() => (text ? interestsMentioned(text, { now }) : []), [text, now]);

  function suggest(add: readonly string[]) {
    setAsked(true);
    onChange({ ...value, suggestedInterests: editList(value.suggestedInterests, { add }) });
  }

  return (
    <>
      <StarsInput value={value.rating} onChange={(rating) => onChange({ ...value, rating })} />
      <Input
        label="Your note"
        hideLabel
        multiline
        placeholder={placeholder}
        value={value.text}
        error={error}
        suggestions={editList(mentioned, { remove: value.suggestedInterests })}
        onSuggestion={(interest) => suggest([interest])}
        onChangeText={(text) => onChange({ ...value, text })}
      />
      {suggesting && (
        <InterestPicker
          label="Interests you heard about"
          value={value.suggestedInterests}
          onChange={(suggestedInterests) => onChange({ ...value, suggestedInterests })}
        />
      )}
      <Inline wrap justify={suggesting ? 'flex-end' : 'space-between'}>
        {!suggesting && (
          <Button
            label="Suggest interests"
            variant="quiet"
            small
            onPress={() => suggest(interestsMentioned(value.text, { now }))}
          />
        )}
        {action}
      </Inline>
    </>
  );
}
