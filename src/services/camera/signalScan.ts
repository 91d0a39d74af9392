import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** Lets the hand feel the outcome while the eyes are on the shelf. */
export function signalScan(outcome: 'accepted' | 'attention'): void {
  const feel = outcome === 'accepted' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // Some handhelds have no vibration motor, and the screen shows the outcome too.
  notificationAsync(feel).catch(() => undefined);
}
