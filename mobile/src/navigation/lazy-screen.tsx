import { useEffect, useState, type ComponentType } from 'react';
import { ErrorState } from '@/ui/ErrorState';
import { Loading } from '@/ui/Loading';
import { Page } from '@/ui/Page';

/** Not `React.lazy`, which remembers a failed download and so can never try again. */
export function lazyScreen<Props extends object>(
  title: string,
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;

  return function LazyScreen(props) {
    const [{ Screen, failed }, setState] = useState({ Screen: loaded, failed: false });

    useEffect(() => {
      if (Screen || failed) return;
      load().then(
        (component) => {
          loaded = component;
          setState({ Screen: component, failed: false });
        },
        (error: unknown) => {
          console.warn(`Couldn't load ${title}`, error);
          setState({ Screen: undefined, failed: true });
        },
      );
    }, [Screen, failed]);

    if (Screen) return <Screen {...props} />;
    return (
      <Page title={title}>
        {failed ? (
          <ErrorState
            message="Check your connection. If it keeps failing, reload the page."
            onRetry={() => setState({ Screen: undefined, failed: false })}
          />
        ) : (
          <Loading />
        )}
      </Page>
    );
  };
}
