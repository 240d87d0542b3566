import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components';
import { spacing } from '@/theme';

interface FigureProps {
  label: string;
  value: string;
  caption: string;
  /** A second value, after the caption. */
  captionValue?: { text: string; testID: string };
  /** Set on the value alone. */
  testID?: string;
}

export function Figure({ label, value, caption, captionValue, testID }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
      <Text testID={testID} variant="figure" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      <Row gap="xs">
        <Text variant="caption" color="neutral">
          {caption}
        </Text>
        {captionValue && (
          <Text testID={captionValue.testID} variant="caption" color="neutral" isNumeric>
            {captionValue.text}
          </Text>
        )}
      </Row>
    </View>
  );
}

/** Figures side by side, on further lines when the text is large. */
export function FigureRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.md },
  figure: { flexGrow: 1 },
});
