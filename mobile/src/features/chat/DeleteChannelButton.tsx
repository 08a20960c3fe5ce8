import { channelTitle } from '@chapter/domain/chat/conversation';
import { deleteChannel } from '@chapter/domain/chat/endpoints';
import type { Channel } from '@chapter/domain/chat/schema';
import { useClient } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';

export function DeleteChannelButton({ channel }: { channel: Channel }) {
  const client = useClient();
  const { backTo } = useNavigator();
  const { confirm, attempt } = useFeedback();

  async function remove() {
    const agreed = await confirm({
      title: `Delete ${channelTitle(channel)}?`,
      message: "Its messages are deleted for everyone. This can't be undone.",
      action: 'Delete',
      danger: true,
    });
    const call = () => client.call(deleteChannel, { params: { id: channel.id } });
    if (agreed && (await attempt(call, 'Channel deleted'))) backTo('Chat');
  }

  return <IconButton icon="trash-outline" label="Delete channel" onPress={remove} />;
}
