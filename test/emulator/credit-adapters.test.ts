import { createFakeReceipt } from '../../dev/credits/fake-tokens';
import { createSignedInClient } from './support/client';

test('a call for an earlier user is not made with the session of the current one', async () => {
  const { backend } = await createSignedInClient();

  await expect(backend.credits.getBalance('earlier-user')).rejects.toThrow(
    'userId "earlier-user" is not the signed-in Firebase user',
  );
});

test('ledger pages continue below the given sequence', async () => {
  const { backend, user } = await createSignedInClient();
  const { accountToken } = await backend.credits.getBalance(user.id);
  for (const productId of ['credits_10', 'credits_30', 'credits_100'] as const) {
    const transactionId = `${user.id}-${productId}`;
    const receipt = createFakeReceipt({
      state: 'purchased',
      productId,
      accountToken,
      transactionId,
    });
    await backend.credits.verifyPurchase(user.id, { store: 'app-store', productId, receipt });
  }

  const rows = await backend.credits.listLedgerRows(user.id, 3, 2);

  expect(rows.map(({ delta }) => delta)).toEqual([30, 10]);
});
