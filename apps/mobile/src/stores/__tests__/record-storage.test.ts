import * as z from 'zod';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { createRecordStorage } from '../record-storage';

const schema = z.object({ value: z.number() });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow write never lands after a later write to the same key', async () => {
  const device = createMemoryStorage();
  const storeValue = device.setItem;
  jest.spyOn(device, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await storeValue(key, value);
  });
  const storage = createRecordStorage(device);

  void storage.writeRecord('key', { value: 1 });
  void storage.writeRecord('key', { value: 2 });
  await jest.advanceTimersByTimeAsync(100);

  expect(device.values.get('key')).toBe('{"value":2}');
});

test('a failed write is reported', async () => {
  const device = createMemoryStorage();
  jest.spyOn(device, 'setItem').mockRejectedValue(new Error('disk full'));
  const storage = createRecordStorage(device);

  void storage.writeRecord('key', { value: 1 });
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.status.getState().failedKeys).toEqual(['key']);
});

test('a failed write is retried with the latest value', async () => {
  const device = createMemoryStorage();
  jest.spyOn(device, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const storage = createRecordStorage(device);

  void storage.writeRecord('key', { value: 1 });
  void storage.writeRecord('key', { value: 2 });
  await jest.advanceTimersByTimeAsync(2000);

  expect(device.values.get('key')).toBe('{"value":2}');
  expect(storage.status.getState().failedKeys).toEqual([]);
});

test.each(['{"value":', '{"value":"text"}'])(
  'the unreadable value %p takes no other record with it',
  async (json) => {
    const storage = createRecordStorage(
      createMemoryStorage([
        ['bad', json],
        ['good', '{"value":1}'],
      ]),
    );

    expect(await storage.readRecords(['bad', 'good'], schema)).toEqual([{ value: 1 }]);
    expect(storage.status.getState().unreadableKeys).toEqual(['bad']);
  },
);

test('a batch that the device cannot read is read key by key', async () => {
  const device = createMemoryStorage([['good', '{"value":1}']]);
  jest.spyOn(device, 'multiGet').mockRejectedValue(new Error('row too big'));

  expect(await createRecordStorage(device).readRecords(['good'], schema)).toEqual([{ value: 1 }]);
});

test('an unreadable value is kept when its key is written again', async () => {
  const device = createMemoryStorage([['key', 'damaged']]);
  const storage = createRecordStorage(device);
  await storage.readRecord('key', schema);

  await storage.writeRecord('key', { value: 1 });

  expect([...device.values.values()]).toEqual(['{"value":1}', 'damaged']);
});
