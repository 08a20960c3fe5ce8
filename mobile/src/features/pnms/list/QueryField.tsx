import { memo, startTransition, useEffect, useState } from 'react';
import { SearchField } from '@/ui/SearchField';

/** Holds the typed text itself, so that a keystroke paints before the list is redrawn. */
export const QueryField = memo(function QueryField({
  onSearch,
}: {
  onSearch(query: string): void;
}) {
  const [typed, setTyped] = useState('');
  useEffect(() => {
    // A transition started with the keystroke can reach the list's layout ahead of the next frame.
    const frame = requestAnimationFrame(() => startTransition(() => onSearch(typed)));
    return () => cancelAnimationFrame(frame);
  }, [typed, onSearch]);
  return <SearchField placeholder="Search PNMs" value={typed} onChangeText={setTyped} />;
});
