import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { HapticsService } from '@/services/haptics-service';

const IMPACT_STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  strong: ImpactFeedbackStyle.Heavy,
};

const NOTIFICATION_TYPES = {
  undone: NotificationFeedbackType.Warning,
  rejected: NotificationFeedbackType.Error,
  hundred: NotificationFeedbackType.Success,
};

// iOS vibrations have a fixed length of about 400 ms, so the long vibration is three in a row.
const LONG_VIBRATION = Platform.OS === 'ios' ? [0, 400, 400] : 1000;

export const nativeHaptics: HapticsService = {
  playPattern(intent, strength) {
    if (intent === 'target') Vibration.vibrate(LONG_VIBRATION);
    else if (intent === 'counted') void impactAsync(IMPACT_STYLES[strength]);
    else void notificationAsync(NOTIFICATION_TYPES[intent]);
  },
};
