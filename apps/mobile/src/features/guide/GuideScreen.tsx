import { useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ListGroup, ListRow, Notice, Row, Screen, Section, Text } from '@/components';
import { spacing, useLandscapePhoneLayout, useWideLayout } from '@/theme';
import { getInitialSection, GUIDE_SECTIONS } from './guide-sections';
import { GuideCard } from './GuideCard';
import { SeriesOverview } from './SeriesOverview';

const CELLS_WITHOUT_TILE = [
  { title: 'Promonocytes', subtitle: 'Count them as blasts.' },
  { title: 'Immature eosinophils and basophils', subtitle: 'Count them with their mature form.' },
  {
    title: 'Smudge cells and abnormal lymphocytes',
    subtitle: 'Follow your laboratory’s convention, and describe them in the notes.',
  },
];

export function GuideScreen() {
  const { panel } = useLocalSearchParams<{ panel?: string }>();
  const [section, setSection] = useState(getInitialSection(panel));
  const isWide = useWideLayout();
  const isLandscapePhone = useLandscapePhoneLayout();
  const hasTwoColumns = isWide && !isLandscapePhone;
  const { title, summary, isSeries, cellCodes } = section;

  return (
    <Screen isWide={isWide} header={{ title: 'Cell guide' }}>
      <Notice icon={GraduationCap} message="A teaching aid, not a diagnostic reference." />
      <Row isWrapping role="radiogroup" aria-label="Cells to show">
        {GUIDE_SECTIONS.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            aria-checked={option === section}
            label={option.label}
            isSelected={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </Row>
      <Section title={title}>
        <Text variant="detail" color="neutral">
          {summary}
        </Text>
        {isSeries && <SeriesOverview cellCodes={cellCodes} />}
        <View style={styles.grid}>
          {cellCodes.map((cellCode, index) => (
            <View key={cellCode} style={[styles.gridItem, hasTwoColumns && styles.wideGridItem]}>
              <GuideCard
                cellCode={cellCode}
                stageLabel={isSeries ? `Stage ${index + 1} of ${cellCodes.length}` : undefined}
              />
            </View>
          ))}
        </View>
        <Text variant="caption" color="neutral">
          The drawings show typical cells on a Wright-Giemsa stain. Sizes vary between textbooks.
        </Text>
      </Section>
      <Section title="Cells without a tile">
        <ListGroup>
          {CELLS_WITHOUT_TILE.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  gridItem: { width: '100%', padding: spacing.md / 2 },
  wideGridItem: { width: '50%' },
});
