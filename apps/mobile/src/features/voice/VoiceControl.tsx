import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconButton, Text, Touchable, useAnnouncement, useToast } from '@/components';
import { useServices } from '@/services/services';
import { useSetting } from '@/stores/store-hooks';
import { createThemedStyles, radii, spacing } from '@/theme';
import { useVoiceSession } from './use-voice-session';
import { getVoiceBanner, type VoiceBanner } from './voice-banner';
import type { VoiceTarget } from './voice-session';
import { isDenied, isVoiceOn, type DeniedStatus } from './voice-state';
import { VoicePromptSheet } from './VoicePromptSheet';

interface VoiceControlProps {
  target: VoiceTarget;
  style?: StyleProp<ViewStyle>;
}

const DENIED_MESSAGES: Record<DeniedStatus, string> = {
  denied: 'Voice needs the microphone. Allow it in Settings. Tiles and keys still count.',
  recognition_denied:
    'Voice needs Speech Recognition. Allow it in Settings. Tiles and keys still count.',
};

const MAX_LARGE_TITLE_LENGTH = 13;

/** At most two lines without text scaling, so that no banner moves a tile. */
function BannerText({ title, detail, tone }: VoiceBanner) {
  const styles = useThemedStyles();
  const lineProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.8,
  };
  const isLarge = detail === undefined && title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.texts}>
      <Text
        variant={isLarge ? 'body' : 'caption'}
        isStrong
        color={tone === 'neutral' ? 'primary' : tone}
        {...lineProps}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="micro" color={tone === 'neutral' ? 'accent' : tone} {...lineProps}>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** The explanation is a toast and not a sheet, so that counting goes on without a dismissal. */
function DeniedControl({ status, banner }: { status: DeniedStatus; banner: VoiceBanner }) {
  const styles = useThemedStyles();
  const { speech } = useServices();
  const showToast = useToast();
  useEffect(() => showToast(DENIED_MESSAGES[status], 'warning'), [showToast, status]);
  return (
    <View style={[styles.control, styles.neutral, styles.denied, styles.fill]}>
      <IconButton role="switch" aria-checked={false} icon={MicOff} label="Voice" disabled />
      <Touchable
        role="link"
        style={styles.settingsLink}
        onPress={() => void speech.openPermissionSettings()}
      >
        <BannerText {...banner} />
      </Touchable>
    </View>
  );
}

/** The voice toggle, which is also the banner with the last phrase heard. */
export function VoiceControl({ target, style }: VoiceControlProps) {
  const styles = useThemedStyles();
  const session = useVoiceSession(target);
  const state = useStore(session);
  const banner = getVoiceBanner(state, useSetting('voiceLocale'));
  const isOn = isVoiceOn(state.status);
  // Heard words are never announced: the microphone would pick them up and count them again.
  useAnnouncement(state.status === 'interrupted' ? 'Voice was interrupted' : null);

  return (
    <View style={style}>
      {isDenied(state.status) ? (
        <DeniedControl status={state.status} banner={banner} />
      ) : (
        <Touchable
          testID="voice-toggle"
          role="switch"
          aria-checked={isOn}
          aria-label="Voice"
          accessibilityHint={[banner.title, banner.detail].join(' ').trim()}
          style={[styles.control, styles[banner.tone], styles.fill]}
          onPress={session.toggleVoice}
        >
          <Icon
            glyph={isOn ? Mic : MicOff}
            color={banner.tone === 'neutral' ? 'primary' : banner.tone}
          />
          <BannerText {...banner} />
        </Touchable>
      )}
      <VoicePromptSheet session={session} prompt={state.prompt} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors, contentColors, tints }) => ({
  fill: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  neutral: { backgroundColor: colors.surface, borderColor: colors.hairline },
  accent: { backgroundColor: tints.accent, borderColor: colors.accent },
  warning: { backgroundColor: tints.warning, borderColor: contentColors.warning },
  denied: { gap: 0, paddingLeft: 0 },
  settingsLink: { flexShrink: 1, justifyContent: 'center' },
  texts: { flexShrink: 1 },
}));
