import type { CellCode } from '@cytally/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, useLandscapePhoneLayout } from '@/theme';
import { CellImage } from './CellImage';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Shown on the rim of the illustration, to name the state. */
  icon: IconGlyph;
  cellCode?: CellCode;
  action?: ReactNode;
}

/** An empty or error state: a microscope field with a few cells, a title, a sentence, an action. */
export function EmptyState({
  title,
  message,
  icon,
  cellCode = 'segmented_neutrophil',
  action,
}: EmptyStateProps) {
  const styles = useThemedStyles();
  const isSideBySide = useLandscapePhoneLayout();
  return (
    <View style={[styles.container, isSideBySide && styles.sideBySide]}>
      <View>
        <View style={styles.field}>
          <CellImage cellCode={cellCode} size={68} style={styles.mainCell} />
          <CellImage cellCode="lymphocyte" size={50} style={styles.upperCell} />
          <CellImage cellCode="eosinophil" size={46} style={styles.lowerCell} />
        </View>
        <View style={styles.iconBadge}>
          <Icon glyph={icon} color="neutral" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text variant="detail" color="neutral" isCentered style={styles.message}>
          {message}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => {
  const circle = {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  };
  return {
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.lg,
    },
    sideBySide: { flexDirection: 'row', gap: spacing.xl, paddingVertical: 0 },
    texts: { flexShrink: 1, maxWidth: '100%', alignItems: 'center', gap: spacing.sm },
    field: { ...circle, width: 128, height: 128, overflow: 'hidden' },
    mainCell: { position: 'absolute', left: 14, top: 20 },
    upperCell: { position: 'absolute', left: 76, top: 16 },
    lowerCell: { position: 'absolute', left: 46, top: 86 },
    iconBadge: { ...circle, position: 'absolute', right: -6, bottom: 0, padding: 9 },
    action: { minWidth: 180, maxWidth: '100%' },
    message: { maxWidth: 320, marginBottom: spacing.sm },
  };
});
