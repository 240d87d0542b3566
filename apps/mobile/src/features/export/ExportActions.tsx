import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet } from 'react-native';
import { Button, Row, useAnnouncement } from '@/components';
import type { ExportFormat, ShareAnchor } from '@/services/file-service';
import { ExportProblemNotice } from './ExportProblemNotice';
import { ShareButton } from './ShareButton';
import type { ExportAction, ExportStatus } from './use-file-export';

interface ExportActionsProps {
  format: ExportFormat;
  status: ExportStatus;
  onExport: (action: ExportAction, anchor?: ShareAnchor) => void;
}

export function ExportActions({ format, status, onExport }: ExportActionsProps) {
  const formatName = format.toUpperCase();
  const preparingAction = status.type === 'preparing' ? status.action : null;
  const isExporting = status.type === 'preparing' || status.type === 'presenting';
  useAnnouncement(preparingAction && `Preparing the ${formatName}`);

  return (
    <>
      {status.type === 'failed' && <ExportProblemNotice problem={status.problem} format={format} />}
      <Row>
        <Button
          testID="view-export"
          label="Open"
          icon={Eye}
          variant="outline"
          isBusy={preparingAction === 'open'}
          disabled={isExporting}
          onPress={() => onExport('open')}
        />
        <ShareButton
          testID="share-export"
          label={preparingAction === 'share' ? 'Preparing…' : `Share ${formatName}`}
          isBusy={preparingAction === 'share'}
          disabled={isExporting}
          style={styles.shareButton}
          onShare={(anchor) => onExport('share', anchor)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  shareButton: { flex: 1 },
});
