import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Badge, Touchable } from '@/components';
import { PHASE_APPEARANCES } from '../sync-appearance';
import { useSyncSummary } from '../use-sync-status';

export function SyncPill() {
  const { phase, label } = useSyncSummary();
  return (
    <Touchable
      testID="sync-status"
      aria-label={`Sync: ${label}`}
      style={styles.pill}
      onPress={() => router.navigate('/sync')}
    >
      <Badge label={label} {...PHASE_APPEARANCES[phase]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center' },
});
