import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLeaveWarning } from '@/device/leave-warning';
import { useFeedback } from '../feedback';

/** Asks before Back, a swipe or closing the browser's tab throws away what was typed. */
export function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  useLeaveWarning(dirty);
  usePreventRemove(dirty, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: "What you typed hasn't been saved.",
      action: 'Discard',
      cancel: 'Keep editing',
      danger: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
