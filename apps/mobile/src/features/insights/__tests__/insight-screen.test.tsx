import { act, screen } from 'expo-router/testing-library';
import { RefusalError } from '@/services/backend';
import { pressButton, settleQueries } from '@test/app/queries';
import { renderApp } from '@test/app/render-app';
import { createFakeBackend } from '@test/fakes/fake-backend';
import { createFakeCredits, createFakeInsights } from '@test/fakes/fake-credits';
import { ANA } from '@test/fakes/fake-device';
import { buildCaseRecord, MARROW_COUNTS } from '@test/fixtures/cases';
import { buildBalance, buildInsight, toFailedInsight } from '@test/fixtures/credits';
import { INSIGHT_DISCLAIMER } from '../disclaimer';

const OWNED = { ownerId: ANA.id, syncState: 'pending' };
const ownedRecord = buildCaseRecord({}, OWNED);
const insight = buildInsight(ownedRecord.content);

async function openInsight({
  record = ownedRecord,
  balance = buildBalance(),
  insights = [],
  path = '/insight',
  ...renderOptions
} = {}) {
  const backend = {
    ...createFakeBackend(),
    credits: createFakeCredits(balance),
    insights: createFakeInsights(insights),
  };
  const services = await renderApp({
    url: `/cases/${record.content.id}${path}`,
    user: ANA,
    cases: [record],
    services: { backend },
    ...renderOptions,
  });
  await settleQueries();
  return services;
}

describe('before a request', () => {
  test('the cost and the balance are shown', async () => {
    await openInsight();

    expect(screen.getByRole('button', { name: 'Generate · 1 credit' })).toBeEnabled();
    expect(screen.getByText('Your balance: 14 credits')).toBeOnTheScreen();
  });

  test('a wide screen shows the model input, with its derived values', async () => {
    await openInsight({
      record: buildCaseRecord({ panel: 'marrow', counts: MARROW_COUNTS }, OWNED),
    });

    expect(screen.getByTestId('insight-input')).toHaveTextContent(/Blast234\.62\.9–6\.8/);
    expect(screen.getByTestId('insight-input')).toHaveTextContent(/M:E ratio2\.63/);
  });

  test('signed out, the screen leads to Sign In', async () => {
    await openInsight({ record: buildCaseRecord(), user: undefined });

    await pressButton('Sign in');

    expect(screen).toHavePathname('/sign-in');
  });

  test('without a Firebase project, the screen says so', async () => {
    await openInsight({ record: buildCaseRecord(), user: undefined, services: { backend: null } });

    expect(screen.getByText(/sign-in is not set up/)).toBeOnTheScreen();
  });

  test('a case outside the account can be added to it', async () => {
    await openInsight({ record: buildCaseRecord() });

    await pressButton('Add to my account');
    await pressButton('Add case');

    expect(screen.getByTestId('generate-insight')).toBeEnabled();
  });

  test('99 cells and an NRBC lead back to the Counter', async () => {
    await openInsight({ record: buildCaseRecord({ counts: { lymphocyte: 99, nrbc: 1 } }, OWNED) });

    await pressButton('Resume counting');

    expect(screen.getByTestId('counter-total')).toHaveTextContent('99');
  });

  test('an empty balance leads to Credits', async () => {
    await openInsight({ balance: buildBalance({ free: 0, paid: 0 }) });

    await pressButton('Get credits');

    expect(screen).toHavePathname('/credits');
  });

  test('an empty balance from before the refill does not block a request', async () => {
    await openInsight({ balance: buildBalance({ free: 0, paid: 0, nextRefillAt: 1 }) });

    expect(screen.getByTestId('generate-insight')).toBeEnabled();
  });

  test('nothing can be requested from a server without a model', async () => {
    const availability = { insights: false, rewardedAds: false, stores: [] };

    await openInsight({ balance: buildBalance({ availability }) });

    expect(screen.getByText('AI insights are not set up')).toBeOnTheScreen();
    expect(screen.queryByTestId('generate-insight')).toBeNull();
  });
});

describe('a request', () => {
  test('shows as running until the server answers', async () => {
    await openInsight();

    await pressButton('Generate · 1 credit');

    expect(screen.getByText('Reviewing the count')).toBeOnTheScreen();
    expect(screen.getByTestId('generate-insight')).toBeDisabled();
  });

  test('that is pending offline can be canceled', async () => {
    const { network, backend } = await openInsight();
    act(() => network.setOnline(false));
    await pressButton('Generate · 1 credit');

    await pressButton('Cancel request');
    act(() => network.setOnline(true));
    await settleQueries();

    expect(backend.insights.generateInsight).not.toHaveBeenCalled();
  });

  test('that got no answer says that it will not be charged twice', async () => {
    const { backend } = await openInsight();
    backend.insights.generateInsight.mockRejectedValue(new Error('functions/internal'));

    await pressButton('Generate · 1 credit');

    expect(screen.getByText(/you will not be charged twice/)).toBeOnTheScreen();
  });

  test('that got no answer does not show as generating', async () => {
    const { backend } = await openInsight();
    backend.insights.generateInsight.mockRejectedValue(new Error('functions/internal'));

    await pressButton('Generate · 1 credit');

    expect(screen.getByTestId('generate-insight')).toHaveTextContent('Waiting for a connection');
  });

  test('that is refused gives the cause', async () => {
    const { backend } = await openInsight();
    backend.insights.generateInsight.mockRejectedValue(new RefusalError('counts_changed'));

    await pressButton('Generate · 1 credit');

    expect(
      screen.getByText('The count changed after you asked for the insight. No credit was spent.'),
    ).toBeOnTheScreen();
  });

  test('that failed shows the refund and can be made again', async () => {
    await openInsight({ insights: [toFailedInsight(insight)] });

    expect(screen.getByText(/Your credit was refunded/)).toBeOnTheScreen();
    expect(screen.getByTestId('generate-insight')).toBeEnabled();
  });
});

describe('a finished insight', () => {
  test('shows markup as plain text', async () => {
    const summary = '<b>Left shift</b> **with** [a link](https://lab.example)';

    await openInsight({ insights: [{ ...insight, summary }] });

    expect(screen.getByTestId('insight-summary')).toHaveTextContent(summary);
  });

  test('is labeled when the count has changed since', async () => {
    await openInsight({ insights: [{ ...insight, countsHash: 'std6:70,0,20,7,3,0,0' }] });

    expect(screen.getByText('Based on an earlier count')).toBeOnTheScreen();
  });

  test('is repeated for the same count only after confirmation', async () => {
    const { backend } = await openInsight({ insights: [insight] });

    await pressButton('Generate again');
    expect(backend.insights.generateInsight).not.toHaveBeenCalled();

    await pressButton('Generate · 1 credit');
    expect(backend.insights.generateInsight).toHaveBeenCalledTimes(1);
  });

  test('shows in Case Detail under the disclaimer', async () => {
    await openInsight({ insights: [insight], path: '' });

    expect(screen.getByText(INSIGHT_DISCLAIMER)).toBeOnTheScreen();
    expect(screen.getByTestId('insight-summary')).toHaveTextContent(/^Neutrophils predominate/);
  });
});
