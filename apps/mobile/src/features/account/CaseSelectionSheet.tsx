import { formatInteger, getCaseLabel, MODE_LABELS } from '@cytally/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, formatDateTime, ListGroup, Row, Sheet, Text, ToggleRow } from '@/components';
import { spacing } from '@/theme';
import { useUnownedEntries } from './unowned-cases';

interface CaseSelectionSheetProps {
  isVisible: boolean;
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
  onDismiss: () => void;
  actions: ReactNode;
}

const PAGE_SIZE = 30;

/** Chooses which of the cases without an owner go to the user's account. */
export function CaseSelectionSheet({
  selectedIds,
  onChange,
  ...sheetProps
}: CaseSelectionSheetProps) {
  const cases = useUnownedEntries().map((entry) => entry.savedCase);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const areAllSelected = selectedIds.length === cases.length;

  function toggleCase(caseId: string, isSelected: boolean): void {
    onChange(isSelected ? [...selectedIds, caseId] : selectedIds.filter((id) => id !== caseId));
  }

  return (
    <Sheet title="Choose cases to upload" {...sheetProps}>
      <Text color="neutral">
        Leave out any that are a colleague’s. They stay on this device, and you can add them later.
      </Text>
      <Row>
        <Text variant="detail" isStrong isNumeric style={styles.count}>
          {formatInteger(selectedIds.length)} of {formatInteger(cases.length)} selected
        </Text>
        <Button
          label={areAllSelected ? 'Select none' : 'Select all'}
          variant="plain"
          isCompact
          style={styles.selectAll}
          onPress={() => onChange(areAllSelected ? [] : cases.map(({ id }) => id))}
        />
      </Row>
      <ListGroup>
        {cases.slice(0, rowCount).map((savedCase) => (
          <ToggleRow
            key={savedCase.id}
            control="checkbox"
            title={getCaseLabel(savedCase)}
            subtitle={`${MODE_LABELS[savedCase.mode]} · ${formatDateTime(savedCase.completedAt)}`}
            isOn={selectedIds.includes(savedCase.id)}
            onToggle={(isSelected) => toggleCase(savedCase.id, isSelected)}
          />
        ))}
      </ListGroup>
      {cases.length > rowCount && (
        <Button
          label="Show older cases"
          variant="outline"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  // The label lines up with the edge of the list.
  selectAll: { marginRight: -spacing.sm },
});
