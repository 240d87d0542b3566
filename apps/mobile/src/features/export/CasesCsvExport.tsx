import {
  EMPTY_CASE_FILTER,
  filterCases,
  formatCaseCount,
  formatInteger,
  type CaseFilter,
} from '@cytally/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useAnnouncement, type ButtonVariant } from '@/components';
import type { ShareAnchor } from '@/services/file-service';
import { useServices } from '@/services/services';
import { useCases, useStores } from '@/stores/store-hooks';
import { spacing } from '@/theme';
import { createCaseListFile, type ExportProgress } from './create-export-file';
import { ExportProblemNotice } from './ExportProblemNotice';
import { ShareButton } from './ShareButton';
import { useFileExport } from './use-file-export';

interface CasesCsvExportProps {
  filter?: CaseFilter;
  includesNotes?: boolean;
  variant?: ButtonVariant;
  /** Called when the share sheet has closed. */
  onFinished?: () => void;
}

function formatButtonLabel(caseCount: number | null): string {
  if (caseCount === null) return 'Export cases as CSV';
  return `Export ${formatCaseCount(caseCount)} as CSV`;
}

/** `progress` is null while the cases are still being read from storage. */
function Progress({ progress }: { progress: ExportProgress | null }) {
  const { writtenCount, caseCount } = progress ?? { writtenCount: 0, caseCount: 0 };
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="neutral" isNumeric>
        {progress
          ? `${formatInteger(writtenCount)} of ${formatInteger(caseCount)} written`
          : 'Loading all cases…'}
      </Text>
      <ProgressBar label="Export progress" value={writtenCount} max={caseCount} />
    </View>
  );
}

/** A button that shares the matching cases as one CSV. Unmounting it cancels the export. */
export function CasesCsvExport({
  filter = EMPTY_CASE_FILTER,
  includesNotes = true,
  variant = 'outline',
  onFinished,
}: CasesCsvExportProps) {
  const { files } = useServices();
  const stores = useStores();
  const entries = useCases((state) => (state.isFullyLoaded ? state.entries : null));
  const caseCount = useMemo(
    () => entries && filterCases(entries, filter).length,
    [entries, filter],
  );
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const { status, startExport } = useFileExport((signal) =>
    createCaseListFile(files, stores, { filter, includesNotes, signal, onProgress: setProgress }),
  );
  const isPreparing = status.type === 'preparing';
  useAnnouncement(isPreparing ? 'Preparing the CSV' : null);

  async function shareCases(anchor: ShareAnchor | undefined) {
    setProgress(null);
    if (await startExport('share', anchor)) onFinished?.();
  }

  if (caseCount === 0) return null;
  return (
    <View style={styles.stack}>
      {status.type === 'failed' && <ExportProblemNotice problem={status.problem} format="csv" />}
      {isPreparing && <Progress progress={progress} />}
      <ShareButton
        testID="share-cases"
        label={isPreparing ? 'Preparing…' : formatButtonLabel(caseCount)}
        variant={variant}
        maxFontScale={1.2}
        isBusy={isPreparing}
        disabled={status.type === 'presenting'}
        onShare={shareCases}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, marginBottom: spacing.sm },
  stack: { gap: spacing.sm },
});
