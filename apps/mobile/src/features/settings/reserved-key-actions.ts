import type { ReservedKeyName } from '@cytally/domain';

export const RESERVED_KEY_ACTIONS: Record<ReservedKeyName, string> = {
  Backspace: 'Undo',
  Space: 'Pause and resume',
  Enter: 'Finish at the target',
};
