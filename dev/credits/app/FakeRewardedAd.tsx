import Microscope from 'lucide-react-native/icons/microscope';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Badge, Button, EmptyState, IconButton, ProgressBar, Row, Text } from '@/components';
import { createThemedStyles, sizes, spacing } from '@/theme';

export type FakeAdOutcome = 'earned' | 'canceled' | 'failed';

const AD_DURATION_S = 3;

export function FakeRewardedAd({ onClose }: { onClose: (outcome: FakeAdOutcome) => void }) {
  const styles = useThemedStyles();
  const [secondsLeft, setSecondsLeft] = useState(AD_DURATION_S);
  const isEarned = secondsLeft === 0;
  const closeAd = () => onClose(isEarned ? 'earned' : 'canceled');

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  return (
    <Modal supportedOrientations={['portrait', 'landscape']} onRequestClose={closeAd}>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row>
            <Badge label="Test ad" />
            <Text variant="caption" color="neutral" isNumeric style={styles.countdown}>
              {isEarned ? 'Reward earned' : `Reward in ${secondsLeft} s`}
            </Text>
            <IconButton icon={X} label="Close ad" onPress={closeAd} />
          </Row>
          <ProgressBar
            label="Ad progress"
            value={AD_DURATION_S - secondsLeft}
            max={AD_DURATION_S}
          />
          <EmptyState
            icon={Microscope}
            cellCode="monocyte"
            title="Immersion oil, type A"
            message="A sample advertisement. No ad network is connected."
          />
          <Button label="Collect reward" disabled={!isEarned} onPress={closeAd} />
          <Button label="Simulate an ad error" variant="plain" onPress={() => onClose('failed')} />
        </ScrollView>
      </SafeAreaView>
    </Modal>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  countdown: { flex: 1, textAlign: 'right' },
}));
