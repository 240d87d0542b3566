import type { MarrowGroup } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { Row } from './Row';
import { Text, type TextProps } from './Text';

interface GroupLabelProps extends TextProps {
  group: MarrowGroup;
}

/** Text after a dot in the color of a lineage group. */
export function GroupLabel({ group, ...textProps }: GroupLabelProps) {
  const { groupColors } = useTheme();
  return (
    <Row style={styles.label}>
      <View style={[styles.dot, { backgroundColor: groupColors[group] }]} />
      <Text isStrong style={styles.text} {...textProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  text: { flexShrink: 1 },
});
