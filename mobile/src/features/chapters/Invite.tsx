import { renewInviteCode } from '@chapter/domain/chapters/endpoints';
import { useCan, useChapter, useClient } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FactRow } from '@/ui/FactRow';
import { FeatureCard } from '@/ui/FeatureCard';
import { useFeedback } from '@/ui/feedback';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { QrCode } from '@/ui/QrCode';
import { Text } from '@/ui/Text';
import { InviteCode } from './InviteCode';
import { useInvite } from './use-invite';

const LOOPBACK = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;

export function Invite() {
  const client = useClient();
  const { name } = useChapter();
  const { link, copyLink } = useInvite();
  const { confirm, attempt } = useFeedback();
  const canRenew = useCan('manageChapter');

  async function renew() {
    const confirmed = await confirm({
      title: 'Make a new code?',
      message: 'The old code, link and QR code stop working. Members who have joined stay.',
      action: 'Replace code',
    });
    if (confirmed) await attempt(() => client.call(renewInviteCode, {}), 'The new code is ready');
  }

  return (
    <Page title="Invite members">
      <FeatureCard center>
        <Text variant="heading" center>
          Scan to join {name}
        </Text>
        <QrCode value={link} label="QR code of the invite link" size={180} />
      </FeatureCard>
      <InviteCode />
      <Card rows>
        <FactRow
          icon="link"
          label="Invite link"
          value={link}
          trailing={<IconButton icon="copy-outline" label="Copy link" onPress={copyLink} />}
        />
      </Card>
      {LOOPBACK.test(link) && (
        <Notice message="This link opens only on this computer. To invite others, open the app at the server's network address." />
      )}
      {canRenew && (
        <Button label="Make a new code" icon="refresh" variant="outline" onPress={renew} />
      )}
    </Page>
  );
}
