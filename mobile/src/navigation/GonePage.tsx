import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { IconName } from '@/ui/Icon';
import { Page } from '@/ui/Page';
import { SHARED_ROUTES } from './routes';
import { useNavigator } from './use-navigator';

interface GonePageProps {
  noun: string;
  icon: IconName;
  /** The screen that lists the others. */
  list: 'Events' | 'Forms' | 'Chat';
  message?: string;
}

/** Stands in for the page of something that is no longer there. */
export function GonePage({
  noun,
  icon,
  list,
  message = 'It was deleted, or the link is wrong.',
}: GonePageProps) {
  const { backTo } = useNavigator();
  return (
    <Page title={SHARED_ROUTES[list].title}>
      <EmptyState icon={icon} title={`This ${noun} is gone`} message={message}>
        <Button label={`See all ${noun}s`} onPress={() => backTo(list)} />
      </EmptyState>
    </Page>
  );
}
