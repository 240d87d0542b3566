import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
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
setGlobalOptions({ secrets: [hmacKey, smtpPassword] });

export = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  getNow: Date.now,
  getHmacKey: () => hmacKey.value(),
  getSignInPageUrl: () => signInPageUrl.value(),
  sendMail,
});
