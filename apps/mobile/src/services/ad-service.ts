import type { ComponentType } from 'react';

export type RewardedAdResult =
  /** `rewardToken` is single-use proof of the view, which the server's `RewardVerifier` checks. */
  | { status: 'earned'; rewardToken: string }
  /** The user closed the ad before its end. */
  | { status: 'canceled' };

export interface AvailableAdService {
  isAvailable: true;
  /** Sizes itself, and renders nothing while it has no ad. It receives no case data. */
  Banner: ComponentType;
  /** Resolves when the ad has closed. Rejects when no ad could be loaded or shown. */
  showRewardedAd(userId: string): Promise<RewardedAdResult>;
}

/** Unavailable in a build without an ad network. */
export type AdService = AvailableAdService | { isAvailable: false };
