import { fold } from '@chapter/domain/common/fold';
import { editList } from '@chapter/domain/common/lists';
import { memo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from './Input';

const MAX_SUGGESTIONS = 6;

export interface ChipsOptions {
  placeholder?: string;
  /** A list is narrowed by what is typed. A function does its own narrowing. */
  suggestions?:
    readonly string[] | ((typed: string, chips: readonly string[]) => readonly string[]);
  /** Turns typed text into items. By default it splits at commas. */
  read?: (typed: string) => readonly string[];
}

interface ChipsInputProps
  extends ChipsOptions, Pick<InputProps, 'label' | 'hint' | 'error' | 'required' | 'ref'> {
  value: readonly string[];
  onChange(items: string[]): void;
}

const splitAtCommas = (typed: string) => typed.split(',').flatMap((item) => item.trim() || []);

const sameItems = (a: readonly string[], b: readonly string[]) =>
  a.length === b.length && a.every((item) => b.includes(item));

/** A list of free text that needs no form. */
export const ChipsInput = memo(function ChipsInput({
  value,
  onChange,
  suggestions = [],
  read = splitAtCommas,
  ...input
}: ChipsInputProps) {
  // What is still being typed is in the value already, so that Save never loses it.
  const [draft, setDraft] = useState({ typed: '', chips: value, value });
  const { typed, chips } = sameItems(draft.value, value) ? draft : { typed: '', chips: value };
  const plus = (items: readonly string[]) => editList(chips, { add: items }, fold);

  function update(nextChips: readonly string[], nextTyped: string) {
    const next = editList(nextChips, { add: read(nextTyped) }, fold);
    setDraft({ typed: nextTyped, chips: nextChips, value: next });
    onChange(next);
  }

  const offered =
    typeof suggestions === 'function'
      ? suggestions(typed, chips)
      : suggestions.filter((item) => fold(item).includes(fold(typed)));
  const commit = () => update(value, '');

  return (
    <View>
      <Input
        {...input}
        value={typed}
        autoCorrect={false}
        enterKeyHint="enter"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) =>
          text.endsWith(',') ? update(plus(read(text)), '') : update(chips, text)
        }
        onSubmitEditing={commit}
        trailing={typed ? <IconButton icon="add" label={`Add ${typed}`} onPress={commit} /> : null}
        suggestions={editList(offered, { remove: chips }, fold).slice(0, MAX_SUGGESTIONS)}
        onSuggestion={(item) => update(plus([item]), '')}
      />
      <ChipRow wrap>
        {chips.map((item) => (
          <Chip
            key={item}
            label={item}
            onRemove={() => update(editList(chips, { remove: [item] }), typed)}
          />
        ))}
      </ChipRow>
    </View>
  );
}, isEqual);
