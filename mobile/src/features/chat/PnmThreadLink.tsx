import { inOrder } from '@chapter/domain/chat/conversation';
import { threadOf } from '@chapter/domain/chat/schema';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { useRowsBy } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Section } from '@/ui/Section';
import { ChannelRow } from './ChannelRow';
import { useUnreadCount } from './read-marks';

export function PnmThreadLink({ pnm }: { pnm: Pnm }) {
  const { navigate } = useNavigator();
  const messages = useRowsBy('messages', 'channelId', pnm.id);
  const unread = useUnreadCount(messages);
  return (
    <Section title="Chat" icon="chatbubbles-outline" hue="sky">
      <ChannelRow
        title={messages.length > 0 ? 'Open the thread' : 'Start a thread'}
        channel={threadOf(pnm)}
        latest={inOrder(messages).at(-1)}
        unread={unread}
        onOpen={(id) => navigate('Channel', { id })}
      />
    </Section>
  );
}
