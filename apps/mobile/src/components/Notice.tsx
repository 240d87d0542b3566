import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme, type Tone } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconGlyph;
  /** Compact outline buttons. */
  actions?: ReactNode;
  testID?: string;
}

export const TONE_ICONS: Record<Tone, IconGlyph> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export function Notice({ message, title, tone = 'neutral', icon, actions, testID }: NoticeProps) {
  const { tints } = useTheme();
  const styles = useThemedStyles();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      testID={testID}
      style={[styles.notice, tone === 'error' && styles.error, { backgroundColor: tints[tone] }]}
    >
      <Icon glyph={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="detail" isStrong color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {actions && (
          <Row isWrapping style={styles.actions}>
            {actions}
          </Row>
        )}
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ contentColors }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  // The light error tint is too close to the page's background to outline the notice.
  error: { borderWidth: StyleSheet.hairlineWidth, borderColor: contentColors.error },
  content: { flex: 1 },
  actions: { marginTop: spacing.sm },
}));
