import './environment';
import { randomUUID } from 'node:crypto';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../../dev/backend/addresses';

function getAdmin(projectId: string) {
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { projectId, firestore: getFirestore(app), auth: getAuth(app) };
}

/** Admin access to the project that the functions emulator serves. Tests share it: never clear it. */
export function getBackendAdmin() {
  return getAdmin(PROJECT_ID);
}

/** Admin access to a new, empty project without triggers, for handlers that run in-process. */
export function createTestProject(name: string) {
  return getAdmin(`demo-${name}-${randomUUID().slice(0, 8)}`);
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@lab.example`;
}

/** Writes the account document of a new user, and returns the user ID. */
export async function createActiveUser(firestore: Firestore, fields: object = {}): Promise<string> {
  const userId = randomUUID();
  await firestore.doc(`users/${userId}`).set({
    status: 'active',
    createdAt: Date.now(),
    email: createUniqueEmail(),
    emailHmac: randomUUID(),
    ...fields,
  });
  return userId;
}
