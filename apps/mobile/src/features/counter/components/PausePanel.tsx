import type { CellCode } from '@cytally/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Card, Chip, Row, Text, useAnnouncement } from '@/components';
import { radii, sizes, spacing } from '@/theme';
import { getFrameStyle, TILE_GAP, type Frame } from '../layout/counter-layout';
import { useCountSession, useCountState } from '../session/session-context';
import { RecentSteps } from './RecentSteps';

interface PausePanelProps {
  frame: Frame;
  onCorrect: (cellCode: CellCode | null) => void;
}

/**
 * Covers only the top of the grid. The frequent tiles stay exposed, so a user who has not noticed
 * the pause gets the error feedback instead of pressing a button.
 */
export function PausePanel({ frame, onCorrect }: PausePanelProps) {
  const session = useCountSession();
  const panel = useCountState((state) => state.panel);
  const hasCells = useCountState((state) => Object.values(state.tally.counts).some(Boolean));
  useAnnouncement('Count paused');

  return (
    <View style={[getFrameStyle(frame), styles.overlay]}>
      <Card isFlush style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
              Paused
            </Text>
            <Button
              label="Resume counting"
              icon={Play}
              isCompact
              maxFontScale={1.1}
              onPress={session.togglePause}
            />
          </Row>
          <RecentSteps onSelect={onCorrect} />
          <Row isWrapping>
            <Chip
              label="Correct a cell"
              icon={Pencil}
              style={styles.chip}
              disabled={!hasCells}
              onPress={() => onCorrect(null)}
            />
            <Chip
              label="Cell guide"
              icon={BookOpen}
              style={styles.chip}
              onPress={() => router.navigate(`/guide?panel=${panel}`)}
            />
            {panel === 'std6' && (
              <Chip
                label="Widen to 12 cells"
                icon={Grid3x3}
                style={styles.chip}
                onPress={session.widenPanel}
              />
            )}
          </Row>
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The card covers the outline of a highlighted tile below it.
  overlay: { padding: TILE_GAP / 2 - 1, alignItems: 'center', pointerEvents: 'box-none' },
  card: { flexShrink: 1, width: '100%', maxWidth: sizes.formWidth, borderRadius: radii.control },
  content: { gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
  chip: { flexGrow: 1 },
});
