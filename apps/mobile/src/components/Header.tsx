import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** The root screen has a large title and no back button. */
  isRoot?: boolean;
  actions?: ReactNode;
}

export function Header({ title, isRoot, actions }: HeaderProps) {
  const styles = useThemedStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <Row gap="xs" style={[styles.row, isRoot && styles.rootRow]}>
        {!isRoot && <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />}
        <Text
          role="heading"
          variant={isRoot ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </Row>
    </SafeAreaView>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.hairline },
  row: { minHeight: sizes.row, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  rootRow: { paddingLeft: spacing.lg },
  title: { flex: 1 },
}));
