import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { getBalance, type CreditDependencies } from './balance';
import { claimRewardedAd } from './claim-rewarded-ad';
import { purgeGrantMarkers } from './grant-marker';
import { grantMonthlyCreditsToAll } from './monthly-grant';
import { verifyPurchase } from './verify-purchase';

export function createCreditFunctions(dependencies: CreditDependencies) {
  return {
    getBalance: onCall((request) => getBalance(dependencies, request)),
    claimRewardedAd: onCall((request) => claimRewardedAd(dependencies, request)),
    verifyPurchase: onCall((request) => verifyPurchase(dependencies, request)),
    grantMonthly: onSchedule(
      { schedule: '0 0 1 * *', timeZone: 'UTC', timeoutSeconds: 540, retryCount: 5 },
      () => grantMonthlyCreditsToAll(dependencies),
    ),
    purgeGrantMarkers: onSchedule({ schedule: '*/30 * * * *', timeZone: 'UTC' }, () =>
      purgeGrantMarkers(dependencies),
    ),
  };
}
