import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { radii, sizes, spacing, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

type ShowToast = (message: string, tone?: Tone) => void;

const TOAST_DURATION_MS = 3000;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { contentColors, tints } = useTheme();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <SafeAreaView edges={['top']} style={styles.overlay}>
          <Row
            style={[
              styles.toast,
              { borderColor: contentColors[toast.tone], backgroundColor: tints[toast.tone] },
            ]}
          >
            <Icon glyph={TONE_ICONS[toast.tone]} color={toast.tone} />
            <Text variant="detail" isStrong style={styles.message}>
              {toast.message}
            </Text>
          </Row>
        </SafeAreaView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    // Below the header, whose title, total and sync state stay visible.
    marginTop: sizes.row + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  message: { flexShrink: 1 },
});
