import type { Message } from '@chapter/domain/chat/schema';
import { memo } from 'react';
import { useIsPending, useMe, useRow } from '@/data/hooks';
import { PnmRow } from '@/features/pnms/PnmRow';
import { Bubble } from '@/ui/Bubble';
import { Card } from '@/ui/Card';
import { formatTime, formatWhen } from '@/ui/format';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { PendingMark } from '@/ui/PendingMark';
import { Text } from '@/ui/Text';

function Mention({ pnmId }: { pnmId: string }) {
  const pnm = useRow('pnms', pnmId);
  if (!pnm) return <Meta icon="person-remove-outline" text="Removed PNM" />;
  return (
    <Card rows>
      <PnmRow pnm={pnm} />
    </Card>
  );
}

interface MessageBubbleProps {
  message: Message;
  /** Puts the day and time above it. */
  dated: boolean;
}

export const MessageBubble = memo(function MessageBubble({ message, dated }: MessageBubbleProps) {
  const { id, senderId, text, mentionPnmId, sentAt } = message;
  const mine = senderId === useMe().id;
  const sender = useRow('members', senderId);
  const pending = useIsPending('messages', id);
  return (
    <Stack gap="sm" testID="message">
      {dated && (
        <Text variant="meta" center>
          {formatWhen(sentAt)}
        </Text>
      )}
      <Bubble mine={mine} wide={mentionPnmId !== null}>
        <Inline>
          <Text variant="label" color="text" bold numberOfLines={1}>
            {mine ? 'You' : (sender?.displayName ?? 'Former member')}
          </Text>
          {pending ? <PendingMark /> : <Text variant="meta">{formatTime(sentAt)}</Text>}
        </Inline>
        <Text selectable>{text}</Text>
        {mentionPnmId && <Mention pnmId={mentionPnmId} />}
      </Bubble>
    </Stack>
  );
});
