import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ContentColor } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'testID' | 'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  /** Replaces `icon`, such as a cell image. */
  leading?: ReactNode;
  /** At the end of the title's line, or below a long title, so the subtitle keeps its width. */
  badge?: ReactNode;
  trailing?: ReactNode;
  color?: ContentColor;
  /** Defaults to true on a row with `onPress`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  color: enabledColor,
  hasChevron = true,
  ...touchableProps
}: ListRowProps) {
  const { disabled } = touchableProps;
  const color = disabled ? 'neutral' : enabledColor;
  const content = (
    <>
      {icon ? <Icon glyph={icon} size={24} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text isStrong color={color} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="neutral">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return (
      <View testID={touchableProps.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    // The subtitle of a disabled row gives the reason, so the row is not dimmed.
    <Touchable isDimmed={false} style={styles.row} {...touchableProps}>
      {content}
      {hasChevron && !disabled && <Icon glyph={ChevronRight} color="neutral" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
