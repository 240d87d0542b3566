import {
  ADDITIONAL_CELL_COUNT,
  formatThresholdNotice,
  type ThresholdNotice,
} from '@cytally/domain';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Notice } from '@/components';

interface ThresholdNoticesProps {
  notices: readonly ThresholdNotice[];
  onCountMore?: () => void;
}

export function ThresholdNotices({ notices, onCountMore }: ThresholdNoticesProps) {
  if (notices.length === 0) return null;
  return (
    <Notice
      testID="threshold-notice"
      tone="warning"
      message={notices.map(formatThresholdNotice).join('\n\n')}
      actions={
        onCountMore && (
          <Button
            isCompact
            variant="outline"
            icon={Plus}
            label={`Count ${ADDITIONAL_CELL_COUNT} more`}
            onPress={onCountMore}
          />
        )
      }
    />
  );
}
