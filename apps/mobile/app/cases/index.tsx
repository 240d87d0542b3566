export { CaseListScreen as default } from '@/features/cases/screens/CaseListScreen';
