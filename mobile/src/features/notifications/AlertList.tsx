import type { Alert } from '@chapter/domain/notifications/alerts';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { formatWhen } from '@/ui/format';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Meta } from '@/ui/Meta';
import { Page } from '@/ui/Page';
import { Row } from '@/ui/Row';
import { KINDS } from './kinds';
import { useAlerts } from './use-alerts';

const idOf = ({ id }: Alert) => id;

export function AlertList() {
  const { navigate } = useNavigator();
  const { unseen, seen, markSeen } = useAlerts();

  function drawAlert(alert: Alert) {
    const { icon, hue, opens } = KINDS[alert.kind];
    return (
      <Row
        card
        chevron
        stripe={unseen.includes(alert) ? 'gold' : undefined}
        icon={icon}
        hue={hue}
        title={alert.title}
        subtitle={alert.body}
        onPress={() => {
          markSeen([alert]);
          navigate(...opens(alert.subjectId));
        }}
      >
        <Meta icon="time-outline" text={formatWhen(alert.at)} />
      </Row>
    );
  }

  return (
    <Page
      title="Notifications"
      scroll={false}
      actions={
        <IconButton
          icon="settings-outline"
          label="Notification settings"
          onPress={() => navigate('NotificationSettings')}
        />
      }
      footer={
        unseen.length > 0 && (
          <Button
            label="Mark all as seen"
            variant="outline"
            grow
            onPress={() => markSeen(unseen)}
          />
        )
      }
    >
      <List
        sections={[
          { title: 'New', items: unseen },
          { title: 'Seen', items: seen },
        ]}
        keyOf={idOf}
        renderItem={drawAlert}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="You're all caught up"
            message="Your tasks, open votes, messages and pairings will show here."
          />
        }
      />
    </Page>
  );
}
