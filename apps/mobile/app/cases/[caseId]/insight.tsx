export { InsightScreen as default } from '@/features/insights/screens/InsightScreen';
