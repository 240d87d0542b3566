import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '@/components';
import { spacing } from '@/theme';

export const INSIGHT_SECTIONS = {
  summary: { icon: Sparkles, title: 'Summary' },
  interpretations: { icon: Lightbulb, title: 'Possible interpretations' },
  followUps: { icon: ClipboardList, title: 'Follow-up considerations' },
} as const;

interface InsightSectionProps {
  name: keyof typeof INSIGHT_SECTIONS;
  children: ReactNode;
}

export function InsightSection({ name, children }: InsightSectionProps) {
  const { icon, title } = INSIGHT_SECTIONS[name];
  return (
    <View style={styles.section}>
      <Row>
        <Icon glyph={icon} color="neutral" />
        <Text role="heading" isStrong style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, padding: spacing.lg },
  title: { flex: 1 },
});
