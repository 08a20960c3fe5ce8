import { NavigationContext } from '@react-navigation/native';
import { useClient, useRefusals } from '@/data/hooks';
import { NotificationHost } from '@/features/notifications/NotificationHost';
import { Tabs } from '@/navigation/Tabs';
import { useFeedback } from '@/ui/feedback';
import { HeaderTrayContext, PageBannerContext, RefreshContext } from '@/ui/page-context';
import { ConnectionStrip } from './ConnectionStrip';
import { HeaderTray } from './HeaderTray';

const tray = <HeaderTray />;
const strip = <ConnectionStrip />;

/** The tabs, and what every page of a member's shares. */
export function MemberRoot() {
  const client = useClient();
  useRefusals(useFeedback().fail);

  return (
    <HeaderTrayContext value={tray}>
      <PageBannerContext value={strip}>
        <RefreshContext value={client.refresh}>
          <Tabs />
          {/* Outside any screen, so that it navigates from whichever is showing. */}
          <NavigationContext value={undefined}>
            <NotificationHost />
          </NavigationContext>
        </RefreshContext>
      </PageBannerContext>
    </HeaderTrayContext>
  );
}
