import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components';
import { useHasFailedWrite } from '@/stores/store-hooks';
import { spacing } from '@/theme';

/** Short, because it does not scroll away and must leave room for a form above the keyboard. */
export function WriteFailureBanner() {
  if (!useHasFailedWrite()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Notice
        tone="error"
        message="Not saved to this device yet. Keep Cytally open and free some storage."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
