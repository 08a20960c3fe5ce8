import { copyText } from '@/device/clipboard';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { useNoteDraft } from '../../notes/use-note-draft';

/** In place of a deleted PNM's page. A note that was being written can still be copied. */
export function MissingPnm({ id, onLeave }: { id: string; onLeave(): void }) {
  const { attempt } = useFeedback();
  const [{ text }] = useNoteDraft({ id, formerIds: [] });
  return (
    <Page title="PNM">
      <EmptyState
        icon="person-remove-outline"
        title="This PNM isn’t here"
        message="They may have been deleted, or the link may be from another chapter."
      >
        <Button label="See all PNMs" variant="outline" onPress={onLeave} />
      </EmptyState>
      {text ? (
        <Notice
          title="Your unsent note"
          message={text}
          actions={[{ label: 'Copy', onPress: () => attempt(() => copyText(text), 'Copied') }]}
        />
      ) : null}
    </Page>
  );
}
