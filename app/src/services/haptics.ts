import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Does nothing on a device that cannot vibrate. */
export function vibrate(kind: keyof typeof FEEDBACK): void {
  FEEDBACK[kind]().catch(() => {});
}
