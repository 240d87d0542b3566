import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A plain, compact button at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
  // The touch target extends past the title row, and its label lines up with the card edge.
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
