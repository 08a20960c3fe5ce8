import { fold } from '@chapter/domain/common/fold';
import { editList } from '@chapter/domain/common/lists';
import { useCallback, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Input } from './Input';
import { layout } from './Labelled';
import { useField, type FieldProps } from './use-field';

const MAX_SUGGESTIONS = 6;

interface ChipsFieldProps extends FieldProps {
  placeholder?: string;
  /** A list is narrowed by what is typed. A function does its own narrowing. */
  suggestions?: readonly string[] | ((typed: string) => readonly string[]);
  /** Turns typed text into items. By default it splits at commas. */
  read?: (typed: string) => readonly string[];
}

const splitAtCommas = (typed: string) => typed.split(',').flatMap((item) => item.trim() || []);

/** A list of free text, such as tags. */
export function ChipsField(props: ChipsFieldProps) {
  const { name, suggestions = [], read = splitAtCommas, ...labels } = props;
  const input = useRef<TextInput>(null);
  const focus = useCallback(() => input.current?.focus(), []);
  const { value, setValue, error } = useField<string[]>(props, focus);
  // What is still being typed is in the value already, so that Save never loses it.
  const [draft, setDraft] = useState({ typed: '', chips: value, value });
  const { typed, chips } = draft.value === value ? draft : { typed: '', chips: value };

  function update(nextChips: string[], nextTyped: string) {
    const next = editList(nextChips, { add: read(nextTyped) }, fold);
    setDraft({ typed: nextTyped, chips: nextChips, value: next });
    setValue(next);
  }

  const offered =
    typeof suggestions === 'function'
      ? suggestions(typed)
      : suggestions.filter((item) => fold(item).includes(fold(typed)));
  const commit = () => update(value, '');

  return (
    <View>
      <Input
        {...labels}
        ref={input}
        value={typed}
        error={error}
        autoCorrect={false}
        enterKeyHint="enter"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) =>
          text.endsWith(',')
            ? update(editList(chips, { add: read(text) }, fold), '')
            : update(chips, text)
        }
        onSubmitEditing={commit}
        trailing={typed ? <IconButton icon="add" label={`Add ${typed}`} onPress={commit} /> : null}
        suggestions={editList(offered, { remove: chips }, fold).slice(0, MAX_SUGGESTIONS)}
        onSuggestion={(item) => update(editList(chips, { add: [item] }, fold), '')}
      />
      <View style={layout.chips}>
        {chips.map((item) => (
          <Chip
            key={item}
            label={item}
            onRemove={() => update(editList(chips, { remove: [item] }), typed)}
          />
        ))}
      </View>
    </View>
  );
}
