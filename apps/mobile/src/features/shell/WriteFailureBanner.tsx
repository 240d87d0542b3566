import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components';
import { useHasFailedWrite } from '@/stores/store-hooks';
import { spacing } from '@/theme';

export function WriteFailureBanner() {
  if (!useHasFailedWrite()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Notice
        tone="error"
        title="Not saved to this device yet"
        message="Storage may be full. Keep Cytally open and free some space; it keeps retrying."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
