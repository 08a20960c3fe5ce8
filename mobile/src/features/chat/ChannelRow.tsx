import { channelTitle, type ChannelSummary } from '@chapter/domain/chat/conversation';
import type { Channel } from '@chapter/domain/chat/schema';
import { memo } from 'react';
import { useMe, useRow } from '@/data/hooks';
import { PnmAvatar } from '@/features/photos/PnmAvatar';
import { Badge } from '@/ui/Badge';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import type { Hue } from '@/ui/theme';
import { useChannel } from './use-channel';

const LOOKS: Record<Channel['kind'], { icon: IconName; hue: Hue }> = {
  general: { icon: 'people-outline', hue: 'gold' },
  execs: { icon: 'lock-closed-outline', hue: 'violet' },
  announcements: { icon: 'megaphone-outline', hue: 'orange' },
  custom: { icon: 'chatbubbles-outline', hue: 'sky' },
  pnm: { icon: 'chatbubbles-outline', hue: 'sky' },
};

interface ChannelRowProps extends ChannelSummary {
  /** In place of the channel's name and picture, where the page already shows them. */
  title?: string;
  onOpen: (id: string) => void;
}

export const ChannelRow = memo(function ChannelRow(props: ChannelRowProps) {
  const { latest, unread, onOpen } = props;
  const channel = useChannel(props.channel.id) ?? props.channel;
  const pnm = useRow('pnms', channel.pnmId);
  const sender = useRow('members', latest?.senderId);
  const who = sender?.id === useMe().id ? 'You' : (sender?.displayName ?? 'Former member');
  const title = props.title ?? channelTitle(channel);
  const subtitle = latest ? `${who}: ${latest.text}` : 'No messages yet';
  return (
    <Row
      card
      lines={1}
      chevron
      {...(pnm && !props.title
        ? { leading: <PnmAvatar pnm={pnm} size={36} /> }
        : LOOKS[channel.kind])}
      title={title}
      subtitle={subtitle}
      label={`${title}${unread > 0 ? `, ${unread} unread` : ''}, ${subtitle}`}
      status={<Badge count={unread} />}
      onPress={() => onOpen(channel.id)}
    />
  );
});
