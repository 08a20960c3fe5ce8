import { useContext, useState } from 'react';
import { RefreshContext } from './page-context';

/** Props for a `RefreshControl` or a list; undefined where the app root offers no refresh. */
export function usePullToRefresh() {
  const refresh = useContext(RefreshContext);
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const onRefresh = () => {
    // A failure ends the spinner like a success: the strip under the header reports it.
    const stop = () => setRefreshing(false);
    setRefreshing(true);
    refresh().then(stop, stop);
  };
  return { refreshing, onRefresh };
}
