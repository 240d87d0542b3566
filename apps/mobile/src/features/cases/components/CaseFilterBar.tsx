import { MODE_LABELS, MODES, type CaseFilter } from '@cytally/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, formatDay, IconButton, TextField } from '@/components';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/store-hooks';
import { spacing } from '@/theme';

interface CaseFilterBarProps {
  filter: CaseFilter;
  /** Puts the filters beside the search field instead of below it. */
  isSingleRow: boolean;
  onChange: (changes: Partial<CaseFilter>) => void;
}

const DAY_FIELDS = ['fromDay', 'toDay'] as const;
const DAY_LABELS = { fromDay: 'From', toDay: 'To' };

export function CaseFilterBar({ filter, isSingleRow, onChange }: CaseFilterBarProps) {
  const { DatePicker } = useServices();
  const { environment } = useStores();
  const [openField, setOpenField] = useState<(typeof DAY_FIELDS)[number] | null>(null);
  const { fromDay, toDay } = filter;

  return (
    <View style={[styles.bar, isSingleRow && styles.singleRowBar]}>
      <View style={[styles.search, isSingleRow && styles.singleRowSearch]}>
        <TextField
          testID="case-search"
          label="Search cases"
          isLabelHidden
          icon={Search}
          placeholder="Identifier, source or notes"
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            filter.query !== '' && (
              <IconButton
                icon={X}
                color="neutral"
                label="Clear search"
                style={styles.clear}
                onPress={() => onChange({ query: '' })}
              />
            )
          }
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, isSingleRow && styles.singleRowChips]}
      >
        {MODES.map((mode) => (
          <Chip
            key={mode}
            role="checkbox"
            aria-checked={filter.mode === mode}
            label={MODE_LABELS[mode]}
            isSelected={filter.mode === mode}
            onPress={() => onChange({ mode: filter.mode === mode ? null : mode })}
          />
        ))}
        {DAY_FIELDS.map((field) => {
          const day = filter[field];
          return day === null ? (
            <Chip
              key={field}
              label={DAY_LABELS[field]}
              aria-label={`${DAY_LABELS[field]} date`}
              icon={Calendar}
              onPress={() => setOpenField(field)}
            />
          ) : (
            <Chip
              key={field}
              label={`${DAY_LABELS[field]} ${formatDay(day)}`}
              accessibilityHint="Removes this filter"
              icon={X}
              isSelected
              onPress={() => onChange({ [field]: null })}
            />
          );
        })}
      </ScrollView>
      {openField && (
        <DatePicker
          title={`${DAY_LABELS[openField]} date`}
          value={toDay ?? Math.max(environment.getNow(), fromDay ?? 0)}
          minimum={fromDay ?? undefined}
          maximum={toDay ?? undefined}
          onDismiss={() => setOpenField(null)}
          onSelect={(day) => {
            setOpenField(null);
            onChange({ [openField]: day });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingVertical: spacing.md },
  search: { paddingHorizontal: spacing.lg },
  clear: { marginRight: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  singleRowBar: { flexDirection: 'row', alignItems: 'center' },
  singleRowSearch: { width: '55%', paddingRight: 0 },
  singleRowChips: { paddingLeft: 0 },
});
