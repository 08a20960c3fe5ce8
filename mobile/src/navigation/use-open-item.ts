import { useCallback, useEffect } from 'react';
import { useIsWide } from '@/ui/use-is-wide';
import { useNavigator } from './use-navigator';

/**
 * The item that is open beside a list in a `SplitView`. It is kept in the list's `open` parameter,
 * so that it survives a reload and can be linked to. A phone opens the item's own screen.
 */
export function useOpenItem(screen: 'Pnm' | 'Event' | 'Member', linkedId: string | undefined) {
  const { navigate, setParams } = useNavigator();
  const isWide = useIsWide();
  const open = useCallback(
    ({ id }: { id: string }) => (isWide ? setParams({ open: id }) : navigate(screen, { id })),
    [isWide, navigate, screen, setParams],
  );
  const close = useCallback(() => setParams({ open: undefined }), [setParams]);

  // A laptop's link was opened on a phone, or the window was narrowed.
  useEffect(() => {
    if (isWide || !linkedId) return;
    close();
    open({ id: linkedId });
  }, [isWide, linkedId, open, close]);

  return { openId: isWide ? linkedId : undefined, open, close };
}
