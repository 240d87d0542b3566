import type { HapticStrength } from '@cytally/domain';

export type FeedbackIntent =
  'counted' | 'undone' | 'rejected' | 'hundred' | 'target' | 'voice_started' | 'voice_stopped';

export interface HapticsService {
  /** Each intent has its own pattern; `target` is the long vibration. */
  playPattern(intent: FeedbackIntent, strength: Exclude<HapticStrength, 'off'>): void;
}
