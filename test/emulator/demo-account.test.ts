import { getCaseLabel, getTotal, savedCaseSchema } from '@cytally/domain';
import { createDemoAccount } from '../../dev/demo/demo-account';
import { DEMO_EMAIL } from '../../dev/demo/demo-email';
import { createAccountServer } from './support/account-server';

test('signing in with the demo address gives six valid cases, each counted to its target', async () => {
  const server = createAccountServer();
  await createDemoAccount(server);

  const userId = await server.signIn(DEMO_EMAIL);

  const { docs } = await server.firestore.collection(`users/${userId}/cases`).get();
  const cases = docs.map((document) => savedCaseSchema.parse(document.data()));
  const offTargetCases = cases.filter(({ counts, target }) => getTotal(counts) !== target);
  expect(cases).toHaveLength(6);
  expect(offTargetCases.map(getCaseLabel)).toEqual([]);
});
