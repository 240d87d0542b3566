import type { CellCode } from '@cytally/domain';
import type { FeedbackIntent } from './haptics-service';

/** A cell code names the pitch of that cell type. */
export type SoundName = 'click' | Exclude<FeedbackIntent, 'counted'> | CellCode;

export interface SoundService {
  /** Loads the sounds in the background. A sound that is not loaded plays late. */
  preloadSounds(names: readonly SoundName[]): void;
  playSound(name: SoundName): void;
  /** Plays after the sounds queued before it, so that several from one instant are each heard. */
  queueSound(name: SoundName): void;
}
