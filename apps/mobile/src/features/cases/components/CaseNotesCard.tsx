import { StyleSheet } from 'react-native';
import { Card, Text } from '@/components';
import { spacing } from '@/theme';

interface CaseNotesCardProps {
  notes: string;
}

export function CaseNotesCard({ notes }: CaseNotesCardProps) {
  if (notes === '') return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" isStrong>
        Morphology notes
      </Text>
      <Text selectable>{notes}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
