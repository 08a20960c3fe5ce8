import { memo, startTransition, useState } from 'react';
import { SearchField } from '@/ui/SearchField';

/** Holds the typed text itself, so that a keystroke paints before the list is redrawn. */
export const QueryField = memo(function QueryField({
  onSearch,
}: {
  onSearch(query: string): void;
}) {
  const [typed, setTyped] = useState('');
  return (
    <SearchField
      placeholder="Search PNMs"
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        startTransition(() => onSearch(text));
      }}
    />
  );
});
