import { getVocabulary, type CellCode, type VoiceLocale } from '@cytally/domain';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, CellImage, Row, Sheet, Text, useToast } from '@/components';
import { restartHardwareKeys } from '@/features/keyboard/use-hardware-keys';
import { useServices } from '@/services/services';
import { useSetting } from '@/stores/store-hooks';
import { spacing } from '@/theme';
import type { VoiceSession } from './voice-session';
import type { VoicePrompt } from './voice-state';

interface VoicePromptSheetProps {
  session: VoiceSession;
  prompt: VoicePrompt | null;
}

const EXAMPLE_CELL_CODES: CellCode[] = ['segmented_neutrophil', 'lymphocyte', 'eosinophil'];

function getPromptTexts(prompt: VoicePrompt, locale: VoiceLocale) {
  const { label, undo, stop } = getVocabulary(locale);
  const installHint =
    Platform.OS === 'ios'
      ? `In Settings, under General and Keyboard, turn on Dictation for ${label}.`
      : `Download ${label} once, and voice works without a connection.`;
  return {
    permission: {
      title: 'Count by voice',
      message: `Say each cell as you see it, and a sound confirms it. Say “${undo.names[0]}” to take one back, or “${stop.names[0]}” to turn voice off. Cytally needs the microphone, and keeps no recording.`,
    },
    network_consent: {
      title: 'Use online recognition?',
      message: `This device may not be able to recognize ${label} by itself. While voice is on, what the microphone hears would go to the system’s speech service, so don’t say patient details. You can change this in Settings.`,
    },
    language_missing: {
      title: `${label} isn’t installed`,
      message: installHint,
    },
    offline: {
      title: 'Voice needs a connection',
      message: `This device recognizes ${label} online, and the service can’t be reached. Tiles and keys still count.`,
    },
    unavailable: {
      title: 'Voice isn’t available',
      message:
        'The speech recognizer on this device didn’t respond. Check that dictation is turned on in the system settings. Tiles and keys still count.',
    },
  }[prompt];
}

function SpokenExamples({ locale }: { locale: VoiceLocale }) {
  const { cells } = getVocabulary(locale);
  return (
    <Row>
      {EXAMPLE_CELL_CODES.map((cellCode) => (
        <View key={cellCode} style={styles.example}>
          <CellImage cellCode={cellCode} size={64} />
          <Text variant="caption" isStrong color="accent" maxFontSizeMultiplier={1}>
            “{cells[cellCode].names[0]}”
          </Text>
        </View>
      ))}
    </Row>
  );
}

function PromptActions({ session, prompt }: VoicePromptSheetProps) {
  const { speech } = useServices();
  const showToast = useToast();
  const locale = useSetting('voiceLocale');

  function installLanguage() {
    session.turnOff();
    showToast('Turn voice on again once the language is installed', 'neutral');
    speech
      .installLanguage(locale)
      .catch(() => showToast('The language couldn’t be downloaded. Try again online.', 'error'));
  }

  if (prompt === 'permission')
    return <Button label="Continue" onPress={session.requestPermission} />;
  if (prompt === 'network_consent') {
    return <Button label="Allow online recognition" onPress={session.allowNetworkSpeech} />;
  }
  if (prompt !== 'language_missing') return <Button label="Try again" onPress={session.retry} />;
  return (
    <>
      <Button
        label={Platform.OS === 'ios' ? 'Open Settings' : 'Download language'}
        onPress={installLanguage}
      />
      <Button label="Use online recognition" variant="tonal" onPress={session.askNetworkConsent} />
    </>
  );
}

export function VoicePromptSheet({ session, prompt }: VoicePromptSheetProps) {
  const locale = useSetting('voiceLocale');
  // The last prompt stays rendered while the sheet slides away.
  const [shownPrompt, setShownPrompt] = useState(prompt);
  if (prompt !== null && prompt !== shownPrompt) setShownPrompt(prompt);
  if (shownPrompt === null) return null;

  const { title, message } = getPromptTexts(shownPrompt, locale);
  return (
    <Sheet
      isVisible={prompt !== null}
      title={title}
      onDismiss={session.turnOff}
      onHidden={restartHardwareKeys}
      actions={
        <>
          <PromptActions session={session} prompt={shownPrompt} />
          <Button label="Not now" variant="outline" onPress={session.turnOff} />
        </>
      }
    >
      {shownPrompt === 'permission' && <SpokenExamples locale={locale} />}
      <Text color="neutral">{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  example: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
