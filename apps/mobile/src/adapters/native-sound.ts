import type { SoundService } from '@/services/sound-service';

export function createNativeSound(): SoundService {
  return { playSound() {} };
}
