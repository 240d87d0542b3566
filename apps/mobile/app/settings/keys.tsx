export { KeyMapScreen as default } from '@/features/settings/KeyMapScreen';
