import type { AdService } from '@/services/ad-service';
import type { Billing } from '@/services/billing';

// The app links no ad or billing SDK. docs/ads-and-billing.md describes the adapters to write.

export const unavailableAds: AdService = { isAvailable: false };

export const unavailableBilling: Billing = { isAvailable: false };
