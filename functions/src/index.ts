import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import {
  getInsightModel,
  getReceiptVerifier,
  PAID_SERVICE_SECRETS,
} from './adapters/paid-services';
import { createFunctions } from './create-functions';
import type { MailMessage } from './dependencies';

const IMPLICIT_TLS_PORT = 465;

const hmacKey = defineSecret('HMAC_KEY');
const signInPageUrl = defineString('SIGN_IN_PAGE_URL');
const mailFrom = defineString('MAIL_FROM');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: IMPLICIT_TLS_PORT });
const smtpUser = defineString('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');

function sendMail(message: MailMessage) {
  return createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpPort.value() === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
  }).sendMail({ ...message, from: mailFrom.value() });
}

initializeApp();
setGlobalOptions({ secrets: [hmacKey, smtpPassword, ...PAID_SERVICE_SECRETS] });

export = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  getNow: Date.now,
  getInsightModel,
  getReceiptVerifier,
  // No ad network is connected. docs/credits.md describes the verifier that one needs.
  getRewardVerifier: () => null,
  getHmacKey: () => hmacKey.value(),
  getSignInPageUrl: () => signInPageUrl.value(),
  sendMail,
});
