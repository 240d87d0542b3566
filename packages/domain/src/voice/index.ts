export type { VoiceRevision } from './align-transcript';
export {
  parseVoiceTranscript,
  type VoiceCommand,
  type VoiceContext,
  type VoicePhrase,
  type VoiceRejectionReason,
} from './parse-transcript';
export { splitWords } from './split-words';
export * from './transcript-tracker';
export * from './vocabularies';
