import { formatCaseCount, formatInteger } from '@cytally/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, ListGroup, ListRow } from '@/components';
import { CaseSelectionSheet } from '../CaseSelectionSheet';
import { useUnownedEntries } from '../unowned-cases';

interface UploadSummaryProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
  disabled: boolean;
}

function formatUploadCount(selectedCount: number, caseCount: number): string {
  if (selectedCount === 0) return 'No cases';
  if (selectedCount === caseCount) return formatCaseCount(caseCount);
  return `${formatInteger(selectedCount)} of ${formatCaseCount(caseCount)}`;
}

export function UploadSummary({ selectedIds, onChange, disabled }: UploadSummaryProps) {
  const caseCount = useUnownedEntries().length;
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = () => setIsChoosing(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  if (caseCount === 0) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon={CloudUpload}
          title={`${formatUploadCount(selectedIds.length, caseCount)} will upload`}
          subtitle="Choose which go to your account"
          disabled={disabled}
          onPress={openSheet}
        />
      </ListGroup>
      <CaseSelectionSheet
        isVisible={isChoosing}
        selectedIds={selectedIds}
        onChange={onChange}
        onDismiss={closeSheet}
        actions={<Button label="Done" onPress={closeSheet} />}
      />
    </>
  );
}
