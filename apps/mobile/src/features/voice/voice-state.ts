import type { CellCode, VoiceRejectionReason, VoiceRevision } from '@cytally/domain';
import type { SpeechFailure } from '@/services/speech-service';

/** `denied` is the microphone. iOS has a second permission, which only network recognition needs. */
export type DeniedStatus = 'denied' | 'recognition_denied';

export type VoiceFailure = SpeechFailure | DeniedStatus;

export type VoiceStatus = 'off' | 'starting' | 'listening' | VoiceFailure;

/** A sheet that asks or explains something before voice can start. */
export type VoicePrompt =
  'permission' | 'network_consent' | 'language_missing' | 'unavailable' | 'offline';

export type HeardPhrase =
  | { type: 'accepted'; text: string }
  /** A cell that the paused count or the target sheet refused. */
  | { type: 'not_counted'; text: string }
  | { type: VoiceRejectionReason; text: string; candidates?: readonly CellCode[] }
  | ({ type: 'revised' } & VoiceRevision);

export interface VoiceState {
  status: VoiceStatus;
  prompt: VoicePrompt | null;
  heard: HeardPhrase | null;
}

export function isVoiceOn(status: VoiceStatus): boolean {
  return status === 'starting' || status === 'listening';
}

export function isDenied(status: VoiceStatus): status is DeniedStatus {
  return status === 'denied' || status === 'recognition_denied';
}
