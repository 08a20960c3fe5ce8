import type { Permission } from '@chapter/domain/members/roles';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { useCan } from '@/data/hooks';
import { RestWhenHidden } from '@/device/RestWhenHidden';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { ErrorBoundary } from './ErrorBoundary';
import { lazyScreen } from './lazy-screen';
import type { AnyParams, AnyScreen } from './screen';

const NO_PARAMS: AnyParams = {};

/** Surrounds a feature's screen with what every screen needs. */
export function hostFor(screen: AnyScreen) {
  const { title, permission, hideTabBar } = screen;
  const Screen = memo(screen.load ? lazyScreen(title, screen.load) : screen.component);

  return function ScreenHost({ route }: { route: { params?: AnyParams } }) {
    let content = <Screen params={route.params ?? NO_PARAMS} />;
    if (permission) content = <Permitted {...{ title, permission }}>{content}</Permitted>;
    // With no bar beneath it, the page has to keep clear of the home indicator itself.
    if (hideTabBar) {
      content = <BottomTabBarHeightContext value={undefined}>{content}</BottomTabBarHeightContext>;
    }
    return (
      <RestWhenHidden>
        <ErrorBoundary title={title}>{content}</ErrorBoundary>
      </RestWhenHidden>
    );
  };
}

interface PermittedProps {
  title: string;
  permission: Permission;
  children: ReactNode;
}

function Permitted({ title, permission, children }: PermittedProps) {
  if (useCan(permission)) return children;
  return (
    <Page title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title="Your role can't open this"
        message="Ask a chapter admin if you need it."
      />
    </Page>
  );
}
