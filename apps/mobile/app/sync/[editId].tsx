export { OverwrittenVersionScreen as default } from '@/features/sync/screens/OverwrittenVersionScreen';
