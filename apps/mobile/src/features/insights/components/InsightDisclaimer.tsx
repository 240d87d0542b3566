import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { INSIGHT_DISCLAIMER } from '../disclaimer';
import { Notice } from '@/components';

export function InsightDisclaimer() {
  return <Notice icon={Stethoscope} message={INSIGHT_DISCLAIMER} />;
}
