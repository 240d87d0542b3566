import { View } from 'react-native';
import type { CaseEntry } from '@/stores/case-store';
import { createThemedStyles, radii } from '@/theme';
import { CaseRow } from './CaseRow';

interface CaseListItemProps {
  entry: CaseEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** A recycled row draws its own part of the card, since no view wraps a virtualized list's rows. */
export function CaseListItem({ entry, isFirst, isLast }: CaseListItemProps) {
  const styles = useThemedStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <CaseRow entry={entry} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  item: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
