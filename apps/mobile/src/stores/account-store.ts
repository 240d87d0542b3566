import { SCHEMA_VERSION, storedRecordSchema } from '@cytally/domain';
import * as z from 'zod';
import { createStore } from 'zustand';
import type { User } from '@/services/auth-service';
import type { RecordStorage } from './record-storage';

const ACCOUNT_KEY = 'account';

const accountRecordSchema = storedRecordSchema.extend({ ownerId: z.string(), email: z.string() });

interface AccountState {
  user: User | null;
}

export type AccountStore = Awaited<ReturnType<typeof loadAccountStore>>;

/** The user is stored on the device, so that launch never waits for Firebase or the network. */
export async function loadAccountStore(storage: RecordStorage) {
  const record = await storage.readRecord(ACCOUNT_KEY, accountRecordSchema);
  const store = createStore<AccountState>(() => ({
    user: record && { id: record.ownerId, email: record.email },
  }));

  function setUser(user: User | null): Promise<void> {
    store.setState({ user });
    return user
      ? storage.writeRecord(ACCOUNT_KEY, {
          schemaVersion: SCHEMA_VERSION,
          ownerId: user.id,
          email: user.email,
        })
      : storage.removeRecord(ACCOUNT_KEY);
  }

  return { ...store, setUser, getUserId: () => store.getState().user?.id ?? null };
}
