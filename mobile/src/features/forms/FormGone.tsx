import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

export function FormGone() {
  const { backTo } = useNavigator();
  return (
    <Page title="Interest form">
      <EmptyState
        icon="document-text-outline"
        title="This form is gone"
        message="It was deleted, or the link is wrong."
      >
        <Button label="See all forms" onPress={() => backTo('Forms')} />
      </EmptyState>
    </Page>
  );
}
