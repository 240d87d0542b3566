import { CELL_TYPES, type CellCode } from '@cytally/domain';
import { Image, View } from 'react-native';
import { Card, CellImage, Row, Text } from '@/components';
import {
  createThemedStyles,
  spacing,
  useLandscapePhoneLayout,
  useTheme,
  useWideLayout,
} from '@/theme';
import { getArtworkSizes } from './artwork-scale';
import { MORPHOLOGY } from './morphology';

const RED_CELL_IMAGE = require('../../../assets/cells/red_cell.png');
const POINTS_PER_MICROMETER = 8;
const MAX_ARTWORK_SIZE = 208;

interface GuideCardProps {
  cellCode: CellCode;
  /** Such as "Stage 2 of 6". */
  stageLabel?: string;
}

function Fact({ label, text }: { label: string; text: string }) {
  return (
    <Text variant="detail" color="neutral">
      <Text variant="detail" isStrong>
        {label}
      </Text>
      {`  ${text}`}
    </Text>
  );
}

export function GuideCard({ cellCode, stageLabel }: GuideCardProps) {
  const styles = useThemedStyles();
  const { artworkOpacity } = useTheme();
  const isWide = useWideLayout();
  const isLandscapePhone = useLandscapePhoneLayout();
  const { label } = CELL_TYPES[cellCode];
  const { diameter, nucleus, cytoplasm, distinction } = MORPHOLOGY[cellCode];
  const { cellSize, redCellSize } = getArtworkSizes(
    cellCode,
    POINTS_PER_MICROMETER,
    MAX_ARTWORK_SIZE,
  );
  return (
    <Card
      isFlush
      testID={`guide-card-${cellCode}`}
      style={[styles.card, isLandscapePhone && styles.horizontalCard]}
    >
      <Row
        accessible
        role="img"
        aria-label={`${label} beside a red cell, to scale`}
        gap="lg"
        style={[
          styles.artwork,
          isLandscapePhone && styles.leadingArtwork,
          isWide && !isLandscapePhone && styles.uniformArtwork,
        ]}
      >
        <CellImage cellCode={cellCode} size={cellSize} />
        <View style={styles.redCell}>
          <Image
            aria-hidden
            source={RED_CELL_IMAGE}
            fadeDuration={0}
            style={{ width: redCellSize, height: redCellSize, opacity: artworkOpacity }}
          />
          <Text variant="micro" color="neutral" isCentered maxFontSizeMultiplier={1.2}>
            {'Red cell\n7–8 µm'}
          </Text>
        </View>
      </Row>
      <View style={[styles.texts, isLandscapePhone && styles.trailingTexts]}>
        <View>
          <Text role="heading" variant="heading">
            {label}
          </Text>
          <Text variant="caption" color="neutral">
            {stageLabel && `${stageLabel} · `}
            {diameter.join('–')} µm
          </Text>
        </View>
        <Text>{distinction}</Text>
        <View style={styles.facts}>
          <Fact label="Nucleus" text={nucleus} />
          <Fact label="Cytoplasm" text={cytoplasm} />
        </View>
      </View>
    </Card>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  artwork: {
    paddingVertical: spacing.md,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  // Cards side by side need one height, so that their texts line up.
  uniformArtwork: { height: MAX_ARTWORK_SIZE + 2 * spacing.md },
  // The padding offsets the caption, so that both cells share one center line.
  redCell: { alignItems: 'center', gap: spacing.xs, paddingTop: 36 },
  texts: { gap: spacing.sm, padding: spacing.lg },
  facts: { gap: spacing.xs },
  // A vertical card is taller than the window of a phone in landscape.
  horizontalCard: { flexDirection: 'row' },
  leadingArtwork: { width: 320, borderBottomWidth: 0, borderRightWidth: 1 },
  trailingTexts: { flex: 1 },
}));
