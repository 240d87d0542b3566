import type { CellCode } from '@cytally/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CellImage, ListGroup, Row, Screen, Text, ToggleRow } from '@/components';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/store-hooks';
import { spacing, useLandscapePhoneLayout } from '@/theme';
import { PROFESSIONAL_USE_DISCLAIMER } from './disclaimer';

const HERO_CELLS: readonly { cellCode: CellCode; size: number }[] = [
  { cellCode: 'basophil', size: 44 },
  { cellCode: 'eosinophil', size: 62 },
  { cellCode: 'segmented_neutrophil', size: 96 },
  { cellCode: 'monocyte', size: 62 },
  { cellCode: 'lymphocyte', size: 44 },
];

export function FirstRunScreen() {
  const { settings, environment } = useStores();
  const hasServer = useServices().backend !== null;
  const isWide = useLandscapePhoneLayout();
  const [isAccepted, setIsAccepted] = useState(false);
  const acceptDisclaimer = () =>
    settings.updateSettings({ disclaimerAcceptedAt: environment.getNow() });
  const buttonProps = { disabled: !isAccepted, style: isWide && styles.column };

  function openSignIn(): void {
    acceptDisclaimer();
    router.navigate('/sign-in');
  }

  return (
    <Screen
      header={null}
      isWide={isWide}
      footer={
        <View style={[styles.actions, isWide && styles.wideActions]}>
          {hasServer && <Button label="Sign in" onPress={openSignIn} {...buttonProps} />}
          <Button
            testID="continue-offline"
            label="Continue offline"
            variant={hasServer ? 'outline' : 'primary'}
            onPress={acceptDisclaimer}
            {...buttonProps}
          />
        </View>
      }
    >
      <View style={[styles.body, isWide && styles.wideBody]}>
        <View style={[styles.hero, isWide && styles.column]}>
          <Row gap="xs">
            {HERO_CELLS.map((cell) => (
              <CellImage key={cell.cellCode} {...cell} />
            ))}
          </Row>
          <Text role="heading" variant="display">
            Cytally
          </Text>
          <Text color="neutral" isCentered>
            Count blood and marrow differentials without leaving the eyepiece.
          </Text>
        </View>
        <View style={isWide && styles.column}>
          <ListGroup>
            <View style={styles.disclaimer}>
              <Text isStrong>For professional use</Text>
              <Text variant="caption" color="neutral">
                {PROFESSIONAL_USE_DISCLAIMER}
              </Text>
            </View>
            <ToggleRow
              testID="accept-disclaimer"
              control="checkbox"
              title="I understand and agree"
              isOn={isAccepted}
              onToggle={setIsAccepted}
            />
          </ListGroup>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.md },
  wideBody: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  actions: { gap: spacing.sm },
  wideActions: { flexDirection: 'row-reverse' },
  disclaimer: { gap: spacing.xs, padding: spacing.lg },
});
