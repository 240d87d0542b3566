import type { CreditService } from '@/services/credit-service';
import type { AccountStore } from '@/stores/account-store';
import type { Tone } from '@/theme';
import type { BalanceCache } from './balance-query';

/** What the exchange of a reward or a purchase for credits needs. */
export interface RedemptionDependencies {
  account: AccountStore;
  service: CreditService;
  balanceCache: BalanceCache;
  /** Tells the user the outcome, which may arrive on any screen. */
  showMessage(message: string, tone: Tone): void;
}
