import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createTransport } from 'nodemailer';
import { createFunctions } from '../../functions/src/create-functions';
import type { Dependencies } from '../../functions/src/dependencies';
import { INBOX_URL, LOOPBACK_HOST, PORTS } from '../backend/addresses';
import { createDemoAccount } from '../demo/demo-account';
import { fakeInsightModel } from './fake-insight-model';
import { fakeReceiptVerifier, fakeRewardVerifier } from './fake-verifiers';

const mailTransport = createTransport({ host: LOOPBACK_HOST, port: PORTS.smtp });

initializeApp();

const dependencies: Dependencies = {
  firestore: getFirestore(),
  auth: getAuth(),
  getNow: Date.now,
  getInsightModel: () => fakeInsightModel,
  getReceiptVerifier: () => fakeReceiptVerifier,
  getRewardVerifier: () => fakeRewardVerifier,
  getHmacKey: () => 'development-hmac-key',
  getSignInPageUrl: () => `${INBOX_URL}/sign-in/`,
  sendMail: (message) =>
    mailTransport.sendMail({ ...message, from: 'Cytally <sign-in@cytally.example>' }),
};

export = {
  ...createFunctions(dependencies),
  createDemoAccount: onRequest(async (_request, response) => {
    await createDemoAccount(dependencies);
    response.end();
  }),
};
