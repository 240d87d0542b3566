import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createTransport } from 'nodemailer';
import { createFunctions } from '../../functions/src/create-functions';
import { INBOX_URL, LOOPBACK_HOST, PORTS } from '../backend/addresses';

const mailTransport = createTransport({ host: LOOPBACK_HOST, port: PORTS.smtp });

initializeApp();

export = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  getNow: Date.now,
  getHmacKey: () => 'development-hmac-key',
  getSignInPageUrl: () => `${INBOX_URL}/sign-in/`,
  sendMail: (message) =>
    mailTransport.sendMail({ ...message, from: 'Cytally <sign-in@cytally.example>' }),
});
