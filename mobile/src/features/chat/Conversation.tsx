import { channelTitle, opensExchange } from '@chapter/domain/chat/conversation';
import { mayPost, type Channel, type Message } from '@chapter/domain/chat/schema';
import { useMemo, useRef } from 'react';
import { useCan, useMe } from '@/data/hooks';
import { GonePage } from '@/navigation/GonePage';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { List, type ListHandle } from '@/ui/List';
import { Meta } from '@/ui/Meta';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { Composer } from './Composer';
import { DeleteChannelButton } from './DeleteChannelButton';
import { MessageBubble } from './MessageBubble';
import { useMarkRead } from './read-marks';
import { useChannel } from './use-channel';
import { useHistory } from './use-history';
import { useIsShowing } from './use-is-showing';

const AUDIENCES: Record<Channel['kind'], string> = {
  general: 'The whole chapter',
  custom: 'The whole chapter',
  execs: 'Execs and admins only',
  announcements: 'From execs to the chapter',
  pnm: 'Thread · The whole chapter',
};

interface Line {
  message: Message;
  dated: boolean;
}

const idOf = ({ message }: Line) => message.id;
const drawLine = (line: Line) => <MessageBubble {...line} />;

export function Conversation({ params }: ScreenProps<'Channel'>) {
  const channel = useChannel(params.id);
  if (channel) return <OpenChannel key={channel.id} channel={channel} />;
  return (
    <GonePage
      noun="channel"
      icon="chatbubbles-outline"
      list="Chat"
      message="It was deleted, or your role can't see it."
    />
  );
}

function OpenChannel({ channel }: { channel: Channel }) {
  const { id, kind, pnmId } = channel;
  const { navigate } = useNavigator();
  const canPost = mayPost(useMe(), channel);
  const canDelete = useCan('manageChannels') && kind === 'custom';
  const { messages, hasOlder, loadOlder, loading, error } = useHistory(id);
  const list = useRef<ListHandle<Line>>(null);
  useMarkRead(id, messages, useIsShowing());

  const lines = useMemo(
    () =>
      messages.map((message, index) => ({
        message,
        dated: opensExchange(message, messages[index - 1]),
      })),
    [messages],
  );

  const older = hasOlder && (
    <>
      {error ? (
        <Text variant="meta" color="danger" role="alert" center>
          {error}
        </Text>
      ) : null}
      <Button
        label="Load older messages"
        variant="quiet"
        small
        loading={loading}
        onPress={loadOlder}
      />
    </>
  );

  return (
    <Page
      title={channelTitle(channel)}
      subtitle={AUDIENCES[kind]}
      scroll={false}
      actions={
        pnmId ? (
          <IconButton
            icon="person-outline"
            label="Open profile"
            onPress={() => navigate('Pnm', { id: pnmId })}
          />
        ) : (
          canDelete && <DeleteChannelButton channel={channel} />
        )
      }
      footer={
        canPost ? (
          <Composer channelId={id} onSent={() => list.current?.scrollToEnd({ animated: false })} />
        ) : (
          <Meta icon="lock-closed-outline" text="Only execs post announcements." />
        )
      }
    >
      {lines.length > 0 ? (
        <List
          ref={list}
          fromBottom
          items={lines}
          keyOf={idOf}
          renderItem={drawLine}
          header={older}
          onStartReached={loadOlder}
        />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          message={canPost ? 'Write the first one below.' : 'Announcements will show here.'}
        />
      )}
    </Page>
  );
}
