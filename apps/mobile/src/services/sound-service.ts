import type { CellCode } from '@cytally/domain';

/** A cell code names the pitch of that cell type. */
export type SoundName = 'click' | 'undone' | 'rejected' | 'hundred' | 'target' | CellCode;

export interface SoundService {
  playSound(name: SoundName): void;
}
