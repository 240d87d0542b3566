import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Card, formatDateTime, Icon, Row, Text, useAnnouncement } from '@/components';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/use-is-online';
import { radii, spacing, useTheme } from '@/theme';
import { PHASE_APPEARANCES } from '../sync-appearance';
import { useSyncNow } from '../use-sync-now';
import { useSyncStatus, useSyncSummary } from '../use-sync-status';

function SyncNowButton() {
  const { isSyncing, syncNow } = useSyncNow();
  if (!useIsOnline()) return null;
  return <Button label="Sync now" variant="tonal" isCompact isBusy={isSyncing} onPress={syncNow} />;
}

function SignInButton() {
  if (!useServices().backend) {
    return (
      <Text variant="caption" color="neutral">
        Sign-in is not set up in this copy of Cytally.
      </Text>
    );
  }
  return <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />;
}

export function SyncStatusCard() {
  const { tints } = useTheme();
  const { phase, title, message } = useSyncSummary();
  const pulledAt = useSyncStatus((status) => status.pulledAt);
  const isSessionExpired = useSyncStatus((status) => status.pullFailure === 'signedOut');
  const needsSignIn = phase === 'local' || (phase === 'blocked' && isSessionExpired);
  const { icon, tone } = PHASE_APPEARANCES[phase];
  // The title of the pending phase changes with every upload.
  useAnnouncement(phase === 'pending' ? null : title);

  return (
    <Card>
      <Row gap="md">
        <View style={[styles.iconCircle, { backgroundColor: tints[tone] }]}>
          <Icon glyph={icon} size={24} color={tone} />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {pulledAt !== null && (
            <Text variant="caption" color="neutral" isNumeric>
              Last checked {formatDateTime(pulledAt)}
            </Text>
          )}
        </View>
      </Row>
      <Text variant="detail" color="neutral">
        {message}
      </Text>
      {needsSignIn ? <SignInButton /> : <SyncNowButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  iconCircle: { padding: spacing.md, borderRadius: radii.pill },
  titles: { flex: 1 },
});
