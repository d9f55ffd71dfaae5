import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '@/core/services/app-services';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** A device without a vibrator may reject, which needs no handling. */
function ignoreRejection(): void {}

export const systemHaptics: Haptics = {
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreRejection);
  },
  playNotification(type) {
    notificationAsync(NOTIFICATION_TYPES[type]).catch(ignoreRejection);
  },
};
