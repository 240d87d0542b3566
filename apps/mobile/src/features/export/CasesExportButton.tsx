import type { CaseFilter } from '@cytally/domain';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button, ListGroup, Sheet, Text } from '@/components';
import { CasesCsvExport } from './CasesCsvExport';
import { NotesToggle } from './NotesToggle';

interface CasesExportButtonProps {
  filter: CaseFilter;
  isFiltered: boolean;
  disabled: boolean;
}

/** The Case List's header action, with the sheet that it opens. */
export function CasesExportButton({ filter, isFiltered, disabled }: CasesExportButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [includesNotes, setIncludesNotes] = useState(true);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button
        testID="export-cases"
        label="Export"
        icon={Share}
        variant="plain"
        isCompact
        maxFontScale={1.2}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={isFiltered ? 'Export matching cases' : 'Export all cases'}
        onDismiss={closeSheet}
        actions={
          <>
            <CasesCsvExport
              // A remount cancels the export as soon as the sheet closes or `includesNotes` changes.
              key={`${isOpen}-${includesNotes}`}
              filter={filter}
              includesNotes={includesNotes}
              variant="primary"
              onFinished={closeSheet}
            />
            <Button label="Cancel" variant="outline" onPress={closeSheet} />
          </>
        }
      >
        <Text color="neutral">
          One CSV file with the identifiers and counts of{' '}
          {isFiltered ? 'the cases that match your search and filters' : 'every saved case'}.
        </Text>
        <ListGroup>
          <NotesToggle isOn={includesNotes} onToggle={setIncludesNotes} />
        </ListGroup>
      </Sheet>
    </>
  );
}
