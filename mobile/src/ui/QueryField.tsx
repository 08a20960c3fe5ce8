import { memo, useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { afterPaint } from './after-paint';
import { SearchField, type SearchFieldProps } from './SearchField';

export interface QueryHandle {
  focus(): void;
  /** What the field holds, trimmed. It may be a key or two ahead of the last search. */
  query(): string;
  replace(text: string): void;
}

interface QueryFieldProps extends Omit<SearchFieldProps, 'value' | 'onChangeText' | 'ref'> {
  /** Gets the trimmed text. Pass that on as the `query` of a `List`. */
  onSearch(query: string): void;
  ref?: Ref<QueryHandle>;
}

/** Holds the typed text itself, so that a letter is painted before the search for it begins. */
export const QueryField = memo(function QueryField({ onSearch, ref, ...field }: QueryFieldProps) {
  const [text, setText] = useState('');
  const input = useRef<TextInput>(null);
  const latest = useRef<{ query: string; cancel?: () => void }>({ query: '' });

  function replace(next: string) {
    const query = next.trim();
    latest.current.cancel?.();
    setText(next);
    // A blank query brings back the virtualised list, whose draw must not be interrupted.
    latest.current = { query, cancel: afterPaint(() => onSearch(query), { whole: !query }) };
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    query: () => latest.current.query,
    replace,
  }));

  return <SearchField {...field} ref={input} value={text} onChangeText={replace} />;
});
