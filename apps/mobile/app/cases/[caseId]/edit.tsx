export { EditCaseScreen as default } from '@/features/results/EditCaseScreen';
