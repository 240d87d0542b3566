import './environment';
import { deleteApp, getApps } from 'firebase/app';
import * as admin from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

// Open connections and token refresh timers would keep Jest from exiting.
afterAll(async () => {
  await Promise.all(admin.getApps().map((app) => getFirestore(app).terminate()));
  await Promise.all([...getApps().map(deleteApp), ...admin.getApps().map(admin.deleteApp)]);
});
