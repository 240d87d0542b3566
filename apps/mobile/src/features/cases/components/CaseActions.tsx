import { getCaseLabel } from '@cytally/domain';
import { router, useNavigation } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ConfirmationSheet, ListGroup, ListRow, useToast } from '@/components';
import type { CaseEntry } from '@/stores/case-store';
import { useStores } from '@/stores/store-hooks';

interface CaseActionsProps {
  entry: CaseEntry;
}

export function CaseActions({ entry }: CaseActionsProps) {
  const { caseActions } = useStores();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { savedCase, record } = entry;

  function resumeCounting() {
    caseActions.openWorkingCopy(entry, 'counting');
    router.navigate(`/count/${savedCase.id}`);
  }

  function duplicateCase() {
    // The second tap of a double tap would open another Counter on top of the first.
    if (navigation.isFocused()) router.navigate(`/count/${caseActions.startCount(savedCase)}`);
  }

  async function deleteCase() {
    setIsConfirmingDelete(false);
    // `router.back` runs after the next render, which would show "Case not found" on this screen.
    navigation.goBack();
    await caseActions.deleteCase(record);
    showToast('Case deleted');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Play}
          title="Resume counting"
          subtitle="A change marks it as amended"
          onPress={resumeCounting}
        />
        <ListRow
          icon={CopyPlus}
          title="Duplicate as a new count"
          subtitle="Same setup and identifier, from zero"
          onPress={duplicateCase}
        />
        <ListRow
          icon={Trash2}
          title="Delete case"
          color="error"
          hasChevron={false}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ListGroup>
      <ConfirmationSheet
        isVisible={isConfirmingDelete}
        title={`Delete ${getCaseLabel(savedCase)}?`}
        message={
          record.ownerId === null
            ? 'Its counts and notes will be removed from this device and cannot be recovered.'
            : 'Its counts, notes and insights will be removed from all your devices and cannot be recovered.'
        }
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void deleteCase()}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
