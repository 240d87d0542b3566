import type { Store } from '@cytally/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ReceiptVerifier, RewardVerifier } from './credits/verifiers';
import type { InsightModel } from './insights/insight-model';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** What an entry point hands to the handlers. Settings are getters: they exist only at run time. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
  getHmacKey(): string;
  /** The address of the static page that opens the app from the sign-in e-mail. */
  getSignInPageUrl(): string;
  sendMail(message: MailMessage): Promise<unknown>;
  /** Each of these three returns null when its service is not configured. */
  getInsightModel(): InsightModel | null;
  getReceiptVerifier(store: Store): ReceiptVerifier | null;
  getRewardVerifier(): RewardVerifier | null;
}
