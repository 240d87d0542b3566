import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { IconGlyph } from '@/components';
import type { Tone } from '@/theme';
import type { SyncPhase } from './sync-summary';

export const PHASE_APPEARANCES: Record<SyncPhase, { icon: IconGlyph; tone: Tone }> = {
  local: { icon: Smartphone, tone: 'neutral' },
  offline: { icon: CloudOff, tone: 'neutral' },
  blocked: { icon: CloudAlert, tone: 'error' },
  checking: { icon: RefreshCw, tone: 'neutral' },
  pending: { icon: CloudUpload, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'success' },
};
