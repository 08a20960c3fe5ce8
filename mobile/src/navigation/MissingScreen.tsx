import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

export function MissingScreen() {
  return (
    <Page title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There's nothing here"
        message="The link may be mistyped or out of date."
      />
    </Page>
  );
}
