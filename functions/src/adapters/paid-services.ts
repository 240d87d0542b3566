import type { Store } from '@cytally/domain';
import { defineSecret } from 'firebase-functions/params';
import type { ReceiptVerifier } from '../credits/verifiers';
import type { InsightModel } from '../insights/insight-model';
import {
  APP_STORE_URLS,
  appStoreSettingsSchema,
  createAppStoreVerifier,
} from './app-store-verifier';
import { createChatCompletionsModel, modelSettingsSchema } from './chat-completions-model';
import {
  createGooglePlayVerifier,
  GOOGLE_PLAY_URLS,
  googlePlaySettingsSchema,
} from './google-play-verifier';
import { readOptionalSettings } from './optional-settings';

const modelSecret = defineSecret('INSIGHT_MODEL_SETTINGS');
const appStoreSecret = defineSecret('APP_STORE_SETTINGS');
const googlePlaySecret = defineSecret('GOOGLE_PLAY_SETTINGS');

export const PAID_SERVICE_SECRETS = [modelSecret, appStoreSecret, googlePlaySecret];

export function getInsightModel(): InsightModel | null {
  const settings = readOptionalSettings(modelSecret, modelSettingsSchema);
  return settings && createChatCompletionsModel(settings);
}

export function getReceiptVerifier(store: Store): ReceiptVerifier | null {
  if (store === 'app-store') {
    const settings = readOptionalSettings(appStoreSecret, appStoreSettingsSchema);
    return settings && createAppStoreVerifier(settings, APP_STORE_URLS);
  }
  const settings = readOptionalSettings(googlePlaySecret, googlePlaySettingsSchema);
  return settings && createGooglePlayVerifier(settings, GOOGLE_PLAY_URLS);
}
