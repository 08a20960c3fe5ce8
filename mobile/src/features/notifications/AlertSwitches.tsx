import { editNotifications } from '@chapter/domain/notifications/endpoints';
import { ALERT_KINDS, isSwitchedOn, type AlertKind } from '@chapter/domain/notifications/schema';
import { useState } from 'react';
import { useClient, useMe, useRow } from '@/data/hooks';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Page } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { KINDS } from './kinds';

function AlertSwitch({ kind }: { kind: AlertKind }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const state = useRow('notificationStates', useMe().id);
  const [saving, setSaving] = useState<boolean>();
  const { label, when, icon } = KINDS[kind];

  async function change(on: boolean) {
    setSaving(on);
    await attempt(() => client.call(editNotifications, { body: { switches: { [kind]: on } } }));
    setSaving(undefined);
  }

  return (
    <SwitchRow
      title={label}
      subtitle={when}
      icon={icon}
      value={saving ?? isSwitchedOn(state, kind)}
      onChange={change}
    />
  );
}

export function AlertSwitches() {
  return (
    <Page title="Notification settings">
      <Section title="Notify me about" icon="notifications-outline">
        <Card rows>
          {ALERT_KINDS.map((kind) => (
            <AlertSwitch key={kind} kind={kind} />
          ))}
        </Card>
      </Section>
      <Text variant="meta">
        Notifications show on the bell on Home. Nothing rings or reaches your lock screen. These
        switches apply on all your devices, and chat keeps its unread counts either way.
      </Text>
    </Page>
  );
}
