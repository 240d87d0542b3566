import { balanceSchema, ledgerRowSchema, redemptionResponseSchema } from '@cytally/domain';
import { limit, orderBy, where } from 'firebase/firestore/lite';
import type { CreditService } from '@/services/credit-service';
import type { FirebaseClient } from './firebase-client';
import { getUserClient } from './user-client';

export function createFirebaseCredits(client: FirebaseClient): CreditService {
  return {
    async getBalance(userId) {
      const { callFunction } = await getUserClient(client, userId);
      return callFunction('getBalance', null, balanceSchema);
    },
    async listLedgerRows(userId, maxSequence, maxCount) {
      const { listDocuments } = await getUserClient(client, userId);
      return listDocuments('ledger', ledgerRowSchema, [
        where('sequence', '<=', maxSequence),
        orderBy('sequence', 'desc'),
        limit(maxCount),
      ]);
    },
    async claimRewardedAd(userId, request) {
      const { callFunction } = await getUserClient(client, userId);
      return callFunction('claimRewardedAd', request, redemptionResponseSchema);
    },
    async verifyPurchase(userId, request) {
      const { callFunction } = await getUserClient(client, userId);
      return callFunction('verifyPurchase', request, redemptionResponseSchema);
    },
  };
}
