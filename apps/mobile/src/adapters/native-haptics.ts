import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { FeedbackIntent, HapticsService } from '@/services/haptics-service';

/**
 * The gaps between an intent's pulses, in milliseconds. expo-haptics' notification patterns are
 * not used: they have one strength, and on Android two of the three are nearly identical.
 */
const PULSE_GAPS_MS: Record<Exclude<FeedbackIntent, 'target'>, number[]> = {
  counted: [],
  undone: [130],
  rejected: [60, 60, 60],
  hundred: [180, 180],
  voice_started: [70, 220],
  voice_stopped: [320],
};

const IOS_IMPACT_STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  strong: ImpactFeedbackStyle.Heavy,
};

/** iOS vibrations have a fixed length of about 400 ms, so the long vibration is three in a row. */
const IOS_LONG_VIBRATION = [0, 400, 400];

/**
 * expo-haptics' Android impacts differ in amplitude, which many motors cannot vary. There its
 * light impact (50 ms) is stronger than its medium one (43 ms), so strength is a duration here.
 */
const ANDROID_PULSE_DURATIONS_MS = { light: 15, medium: 30, strong: 55 };
const ANDROID_LONG_VIBRATION_MS = 1000;

function createIosHaptics(): HapticsService {
  return {
    playPattern(intent, strength) {
      if (intent === 'target') return Vibration.vibrate(IOS_LONG_VIBRATION);
      const playPulse = () => void impactAsync(IOS_IMPACT_STYLES[strength]);
      playPulse();
      let delayMs = 0;
      for (const gapMs of PULSE_GAPS_MS[intent]) {
        delayMs += gapMs;
        setTimeout(playPulse, delayMs);
      }
    },
  };
}

function createAndroidHaptics(): HapticsService {
  let isLongVibrationRunning = false;
  return {
    playPattern(intent, strength) {
      if (intent === 'target') {
        isLongVibrationRunning = true;
        setTimeout(() => (isLongVibrationRunning = false), ANDROID_LONG_VIBRATION_MS);
        return Vibration.vibrate(ANDROID_LONG_VIBRATION_MS);
      }
      // A new vibration cancels the running one, and the user is still tapping at the target.
      if (isLongVibrationRunning) return;
      const pulseMs = ANDROID_PULSE_DURATIONS_MS[strength];
      Vibration.vibrate([
        0,
        ...PULSE_GAPS_MS[intent].flatMap((gapMs) => [pulseMs, gapMs]),
        pulseMs,
      ]);
    },
  };
}

export function createNativeHaptics(): HapticsService {
  return Platform.OS === 'ios' ? createIosHaptics() : createAndroidHaptics();
}
