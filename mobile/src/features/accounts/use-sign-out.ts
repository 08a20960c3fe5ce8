import { useClient, useConnection } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';
import { plural } from '@/ui/format';

/** Signing out wipes the device, so it asks first when something is still unsent. */
export function useSignOut(): () => Promise<void> {
  const client = useClient();
  const { pending, notSent } = useConnection();
  const { confirm, attempt } = useFeedback();
  const unsent = pending + notSent;
  const warn = () =>
    confirm({
      title: 'Sign out?',
      message: `${plural(unsent, 'unsent change')} on this device will be lost.`,
      action: 'Sign out',
      danger: true,
    });
  return async () => {
    if (unsent === 0 || (await warn())) await attempt(client.signOut);
  };
}
