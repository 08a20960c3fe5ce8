import { summarizeChat, type ChannelSummary } from '@chapter/domain/chat/conversation';
import { useCallback, useMemo, useState } from 'react';
import { useCan, useMe, useRows } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Fab } from '@/ui/Fab';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { AddChannelSheet } from './AddChannelSheet';
import { ChannelRow } from './ChannelRow';
import { useReadPositions } from './read-marks';

const idOf = ({ channel }: ChannelSummary) => channel.id;

export function ChannelList() {
  const { navigate } = useNavigator();
  const me = useMe();
  const stored = useRows('channels');
  const messages = useRows('messages');
  const read = useReadPositions();
  const canAdd = useCan('manageChannels');
  const [adding, setAdding] = useState(false);
  const open = useCallback((id: string) => navigate('Channel', { id }), [navigate]);
  const { channels, threads } = useMemo(
    () => summarizeChat(stored, messages, me, read),
    [stored, messages, me, read],
  );

  return (
    <Page
      title="Chat"
      scroll={false}
      fab={canAdd && <Fab label="Add channel" onPress={() => setAdding(true)} />}
    >
      <List
        sections={[
          { title: 'Channels', items: channels },
          { title: 'PNM threads', items: threads },
        ]}
        keyOf={idOf}
        renderItem={(summary) => <ChannelRow {...summary} onOpen={open} />}
        footer={
          threads.length === 0 && (
            <Text variant="meta" center>
              To talk about one PNM, start a thread from their page.
            </Text>
          )
        }
      />
      {adding && <AddChannelSheet onAdded={open} onClose={() => setAdding(false)} />}
    </Page>
  );
}
