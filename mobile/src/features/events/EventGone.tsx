import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

export function EventGone() {
  const { backTo } = useNavigator();
  return (
    <Page title="Event">
      <EmptyState
        icon="calendar-clear-outline"
        title="This event is gone"
        message="It was deleted, or the link is wrong."
      >
        <Button label="See all events" onPress={() => backTo('Events')} />
      </EmptyState>
    </Page>
  );
}
