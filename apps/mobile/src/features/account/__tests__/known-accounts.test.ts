import { createRecordStorage } from '@/stores/record-storage';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import storedRecords from '@test/fixtures/stored-format-1.json';
import { readKnownUserId } from '../known-accounts';

test('a known account of stored format 1 opens', async () => {
  const key = 'known-account:user@example.com';
  const storage = createRecordStorage(
    createMemoryStorage([[key, JSON.stringify(storedRecords[key])]]),
  );

  expect(await readKnownUserId(storage, 'user@example.com')).toBe(
    '0b7f6c1e-52a4-4d0c-9a57-3e1f8d2c6b90',
  );
});
