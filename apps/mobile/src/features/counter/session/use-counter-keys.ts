import { getCellForKey } from '@cytally/domain';
import { useHardwareKeys } from '@/features/keyboard/use-hardware-keys';
import { useSetting } from '@/stores/store-hooks';
import type { CountSession } from './count-session';
import { selectIsTargetSheetOpen } from './session-context';

export function useCounterKeys(session: CountSession, onFinishKey: () => void): void {
  const keyMap = useSetting('keyMap');
  useHardwareKeys((keyName) => {
    const cellCode = getCellForKey(keyMap, keyName);
    if (cellCode) session.recordCell(cellCode, 'key');
    else if (keyName === 'Backspace') session.undoStep('key');
    else if (keyName === 'Space') session.togglePause();
    else if (keyName === 'Enter' && selectIsTargetSheetOpen(session.getState())) onFinishKey();
    // An unmapped character is a finger that missed its key, which the user has to notice.
    else if (keyName.length === 1) session.rejectInput('key');
  });
}
