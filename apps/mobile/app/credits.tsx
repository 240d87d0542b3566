export { CreditsScreen as default } from '@/features/credits/screens/CreditsScreen';
