import {
  formatProgress,
  getCaseLabel,
  PANEL_LABELS,
  replayEventLog,
  type Draft,
} from '@cytally/domain';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ConfirmationSheet, IconButton, ProgressBar, Row, Text } from '@/components';
import { useStores } from '@/stores/store-hooks';
import { spacing } from '@/theme';
import { formatDetails } from './format-details';

interface DraftCardProps {
  draft: Draft;
}

function getDraftStatus(draft: Draft): string {
  if (draft.base) return 'Unsaved changes';
  return draft.stage === 'result' ? 'Finished, not saved' : 'Count in progress';
}

export function DraftCard({ draft }: DraftCardProps) {
  const { drafts } = useStores();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { total } = useMemo(() => replayEventLog(draft.eventLog), [draft.eventLog]);
  const label = getCaseLabel({
    identifier: draft.identifier.trim(),
    autoLabel: draft.base?.savedCase.autoLabel ?? '',
  });
  const progress = formatProgress(total, draft.target);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <View style={styles.texts}>
          <Text variant="caption" color="neutral" maxFontSizeMultiplier={1.3}>
            {getDraftStatus(draft)}
          </Text>
          <Text isStrong>{label || PANEL_LABELS[draft.panel]}</Text>
        </View>
        <IconButton
          icon={Trash2}
          color="neutral"
          label="Discard draft"
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          testID="resume-draft"
          label="Resume"
          variant="tonal"
          isCompact
          maxFontScale={1.1}
          style={styles.resume}
          onPress={() =>
            router.navigate(`/count/${draft.id}${draft.stage === 'result' ? '/result' : ''}`)
          }
        />
      </Row>
      <View style={styles.progress}>
        <Text variant="caption" color="neutral" isNumeric>
          {formatDetails(label ? [PANEL_LABELS[draft.panel], progress] : [progress])}
        </Text>
        {draft.target !== null && <ProgressBar label={progress} value={total} max={draft.target} />}
      </View>
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        title={draft.base ? 'Discard these changes?' : 'Discard this count?'}
        message={
          draft.base
            ? 'The case stays as it was last saved.'
            : 'It has not been saved and cannot be recovered.'
        }
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => void drafts.removeDraft(draft.id)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  texts: { flex: 1 },
  progress: { gap: spacing.sm },
  resume: { paddingHorizontal: spacing.md },
});
