import { useNotSent, type NotSentItem } from '@/data/hooks';
import { copyText } from '@/device/clipboard';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { formatWhen } from '@/ui/format';
import { Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Meta } from '@/ui/Meta';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';

const keyOf = ({ id }: NotSentItem) => id;

export function NotSent() {
  const items = useNotSent();
  return (
    <Page title="Not sent" scroll={false}>
      <List
        items={items}
        keyOf={keyOf}
        renderItem={(item) => <Refused item={item} />}
        header={
          items.length > 0 && (
            <Text variant="secondary">
              The server turned these down. They are kept only on this device.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="cloud-done-outline"
            hue="green"
            title="Nothing was turned down"
            message="If the server refuses a change, it is kept here so that you lose nothing."
          />
        }
      />
    </Page>
  );
}

function Refused({
  item: { description, reason, text, at, retry, discard },
}: {
  item: NotSentItem;
}) {
  const { attempt, confirm } = useFeedback();

  async function discardIfMeant() {
    const question = { title: 'Discard this change?', message: description, action: 'Discard' };
    if (await confirm({ ...question, danger: true })) await attempt(discard);
  }

  return (
    <Card stripe="red">
      <Text variant="strong">{description}</Text>
      {text ? <Text selectable>{text}</Text> : null}
      <Meta icon="alert-circle-outline" hue="red" text={reason} lines={4} />
      <Meta icon="time-outline" text={formatWhen(at)} />
      <Inline wrap>
        <Button label="Retry" small grow onPress={() => attempt(retry)} />
        <Button
          label="Copy"
          variant="outline"
          small
          grow
          onPress={() => attempt(() => copyText(text || description), 'Copied')}
        />
        <Button label="Discard" variant="danger" small grow onPress={discardIfMeant} />
      </Inline>
    </Card>
  );
}
