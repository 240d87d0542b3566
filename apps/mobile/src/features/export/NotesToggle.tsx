import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { ToggleRow } from '@/components';

interface NotesToggleProps {
  hasNotes?: boolean;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

export function NotesToggle({ hasNotes = true, isOn, onToggle }: NotesToggleProps) {
  return (
    <ToggleRow
      control="switch"
      icon={NotebookPen}
      title="Include notes"
      subtitle={hasNotes ? undefined : 'This case has none'}
      isOn={isOn && hasNotes}
      disabled={!hasNotes}
      onToggle={onToggle}
    />
  );
}
