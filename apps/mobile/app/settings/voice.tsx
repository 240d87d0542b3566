export { VoiceSettingsScreen as default } from '@/features/settings/VoiceSettingsScreen';
