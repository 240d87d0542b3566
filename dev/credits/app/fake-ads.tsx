import { randomUUID } from 'expo-crypto';
import type { AdService } from '@/services/ad-service';
import { createFakeRewardToken } from '../fake-tokens';
import { FakeBanner } from './FakeBanner';
import { FakeRewardedAd, type FakeAdOutcome } from './FakeRewardedAd';
import { showSystemSheet } from './system-sheet';

export const fakeAds: AdService = {
  isAvailable: true,
  Banner: FakeBanner,
  async showRewardedAd() {
    const status = await showSystemSheet<FakeAdOutcome>((closeSheet) => (
      <FakeRewardedAd onClose={closeSheet} />
    ));
    if (status === 'failed') throw new Error('The fake ad was told to fail');
    if (status === 'canceled') return { status };
    return { status, rewardToken: createFakeRewardToken(randomUUID()) };
  },
};
