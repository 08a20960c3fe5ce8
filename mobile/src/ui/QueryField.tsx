import { memo, useRef } from 'react';
import { afterPaint } from './after-paint';
import { SearchField, type SearchFieldProps } from './SearchField';

/** Lets a letter be painted before the search for it begins. Pass the query on to a `List`. */
export const QueryField = memo(function QueryField({ onSearch, ...field }: SearchFieldProps) {
  const cancel = useRef<() => void>(undefined);

  function searchSoon(query: string) {
    cancel.current?.();
    // A blank query brings back the virtualised list, whose draw must not be interrupted.
    cancel.current = afterPaint(() => onSearch(query), { whole: !query });
  }

  return <SearchField {...field} onSearch={searchSoon} />;
});
