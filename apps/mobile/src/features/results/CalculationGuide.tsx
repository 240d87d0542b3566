import { formatThresholds, METHOD_NOTES, type Mode } from '@cytally/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '@/components';
import { spacing } from '@/theme';

const TITLE = 'How this is calculated';

interface Topic {
  title: string;
  paragraphs: string[];
}

const MODE_TOPICS: Record<Mode, Topic[]> = {
  blood: [
    { title: 'NRBC', paragraphs: [METHOD_NOTES.bloodNrbc] },
    {
      title: 'Absolute counts',
      paragraphs: [METHOD_NOTES.concentration, METHOD_NOTES.correctedWbc],
    },
  ],
  marrow: [
    { title: 'M:E ratio', paragraphs: [METHOD_NOTES.meRatio, METHOD_NOTES.icshMeRatio] },
    { title: 'Series and NRBC', paragraphs: [METHOD_NOTES.seriesShare, METHOD_NOTES.marrowNrbc] },
  ],
};

function listTopics(mode: Mode): Topic[] {
  return [
    { title: 'Percentages', paragraphs: [METHOD_NOTES.percent] },
    { title: 'Intervals', paragraphs: [METHOD_NOTES.interval] },
    ...MODE_TOPICS[mode],
    {
      title: 'Thresholds',
      paragraphs: [
        `A notice appears when the interval of a counted cell includes a threshold of the WHO, ICC or IMWG classifications. ${formatThresholds(mode)}`,
        'More cells narrow the interval. A count neither makes nor excludes a diagnosis.',
      ],
    },
  ];
}

/** The link to the statement of methods, and its sheet. */
export function CalculationGuide({ mode }: { mode: Mode }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <View>
      <Button
        isCompact
        variant="plain"
        icon={Calculator}
        label={TITLE}
        style={styles.link}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={TITLE}
        onDismiss={closeSheet}
        actions={<Button label="Done" variant="outline" onPress={closeSheet} />}
      >
        {listTopics(mode).map(({ title, paragraphs }) => (
          <View key={title} style={styles.topic}>
            <Text role="heading" variant="detail" isStrong>
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="detail" color="neutral">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.xs },
  topic: { gap: spacing.xs },
});
