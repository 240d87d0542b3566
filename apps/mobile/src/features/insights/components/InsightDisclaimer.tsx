import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Notice } from '@/components';
import { INSIGHT_DISCLAIMER } from '../disclaimer';

export function InsightDisclaimer() {
  return <Notice icon={Stethoscope} message={INSIGHT_DISCLAIMER} />;
}
