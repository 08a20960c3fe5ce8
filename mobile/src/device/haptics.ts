import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const FEELS = {
  tap: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Needs no web twin: expo-haptics vibrates where the browser can. */
export function haptic(feel: keyof typeof FEELS): void {
  // A device with no motor must not fail the check-in that asked for a buzz.
  FEELS[feel]().catch(() => undefined);
}
