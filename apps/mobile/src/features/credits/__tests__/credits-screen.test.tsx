import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { pressButton, settleQueries } from '@test/app/queries';
import { advanceTime, renderApp, restartApp } from '@test/app/render-app';
import { createFakeBackend } from '@test/fakes/fake-backend';
import { createFakeAds, createFakeBilling, createFakeCredits } from '@test/fakes/fake-credits';
import { ANA } from '@test/fakes/fake-device';
import { createFakeNetwork } from '@test/fakes/fake-network';
import { buildDraft } from '@test/fixtures/cases';
import { buildBalance, buildLedgerRow } from '@test/fixtures/credits';

const ADS_WITH_BANNER = { ...createFakeAds(), Banner: () => <Text>Banner ad</Text> };

async function openCredits({ credits = createFakeCredits(), url = '/credits', ...services } = {}) {
  const backend = { ...createFakeBackend(), credits };
  const renderedServices = await renderApp({
    url,
    user: ANA,
    services: { backend, ads: createFakeAds(), billing: createFakeBilling(), ...services },
  });
  await settleQueries();
  return renderedServices;
}

describe('the balance', () => {
  test('is split by bucket, with the refill date', async () => {
    const balance = buildBalance({ nextRefillAt: Date.UTC(2099, 1, 1, 12) });

    await openCredits({ credits: createFakeCredits(balance) });

    expect(screen.getByTestId('balance-card')).toHaveTextContent(
      '14credits · 1 per insight4 freeResets to 5 on 1 Feb 209910 purchasedNever expire',
    );
  });

  test('shows on Home after an offline restart', async () => {
    const services = await openCredits({ url: '/' });
    await advanceTime(2000);
    act(() => services.network.setOnline(false));

    await restartApp(services);
    await settleQueries();

    expect(screen.getByTestId('credit-balance')).toHaveTextContent(/14 insight credits/);
  });

  test('of an earlier user is not shown to the next', async () => {
    const services = await openCredits({ url: '/' });
    await advanceTime(2000);
    act(() => services.network.setOnline(false));
    const account = { schemaVersion: 1, ownerId: 'ben', email: 'ben@lab.example' };
    services.storage.values.set('account', JSON.stringify(account));

    await restartApp(services);
    await settleQueries();

    expect(screen.getByTestId('credit-balance')).toHaveTextContent(/Shown once you are online/);
  });

  test('loads on Try again after an error', async () => {
    const credits = createFakeCredits();
    credits.getBalance.mockRejectedValue(new Error('functions/internal'));
    await openCredits({ credits });
    await advanceTime(2000);
    credits.getBalance.mockResolvedValue(buildBalance());

    await pressButton('Try again');

    expect(screen.getByText('10 purchased')).toBeOnTheScreen();
  });

  test('is explained when the device is offline and has none cached', async () => {
    const network = createFakeNetwork();
    network.setOnline(false);

    await openCredits({ network });

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});

test('signed out, the screen leads to Sign In', async () => {
  await renderApp({ url: '/credits' });

  await pressButton('Sign in');

  expect(screen).toHavePathname('/sign-in');
});

test('without a Firebase project, the screen says that sign-in is not set up', async () => {
  await renderApp({ url: '/credits', services: { backend: null } });

  expect(screen.getByText(/Sign-in is not set up/)).toBeOnTheScreen();
});

describe('rewarded ads', () => {
  test('a build without ads gives the reason', async () => {
    await openCredits({ ads: { isAvailable: false } });

    expect(screen.getByText('Ads are not available in this version')).toBeOnTheScreen();
  });

  test('none is offered after the daily limit', async () => {
    await openCredits({ credits: createFakeCredits(buildBalance({ rewardedAdsLeft: 0 })) });

    expect(screen.queryByRole('button', { name: /Watch an ad/ })).toBeNull();
    expect(screen.getByText(/All 5 watched today/)).toBeOnTheScreen();
  });

  test('an ad closed early claims nothing', async () => {
    const { ads, backend } = await openCredits();
    ads.showRewardedAd.mockResolvedValue({ status: 'canceled' });

    await pressButton(/Watch an ad/);

    expect(backend.credits.claimRewardedAd).not.toHaveBeenCalled();
  });

  test('an ad that fails to load is reported', async () => {
    const { ads } = await openCredits();
    ads.showRewardedAd.mockRejectedValue(new Error('No fill'));

    await pressButton(/Watch an ad/);

    expect(screen.getByText(/No ad could be shown/)).toBeOnTheScreen();
  });

  test('an unconfirmed reward shows as earned, and counts toward the limit', async () => {
    const { backend } = await openCredits();
    backend.credits.claimRewardedAd.mockRejectedValue(new Error('functions/internal'));

    await pressButton(/Watch an ad/);

    expect(screen.getByText('1 credit earned')).toBeOnTheScreen();
    expect(screen.getByText(/4 of 5 left today/)).toBeOnTheScreen();
  });
});

describe('packs', () => {
  test('show the prices as the store formats them', async () => {
    await openCredits();

    expect(screen.getByRole('radio', { name: '30 credits, 6,49 €' })).toBeChecked();
  });

  test('a build without billing disables buying and gives the reason', async () => {
    await openCredits({ billing: { isAvailable: false } });

    expect(screen.getByRole('button', { name: 'Buy credits' })).toBeDisabled();
    expect(screen.getByText('Purchases are not available in this version.')).toBeOnTheScreen();
  });

  test('are not sold when the server cannot verify the store', async () => {
    const availability = { insights: true, rewardedAds: true, stores: ['google-play'] };

    await openCredits({ credits: createFakeCredits(buildBalance({ availability })) });

    expect(screen.getByRole('button', { name: 'Buy credits' })).toBeDisabled();
  });

  test('a declined payment is reported', async () => {
    const { billing } = await openCredits();
    billing.orderProduct.mockRejectedValue(new Error('Declined'));

    await pressButton('Buy 30 credits');

    expect(screen.getByText(/could not complete the purchase/)).toBeOnTheScreen();
  });

  test('none can be bought while a paid one is unconfirmed', async () => {
    const { backend } = await openCredits();
    backend.credits.verifyPurchase.mockRejectedValue(new Error('functions/internal'));

    await pressButton('Buy 30 credits');

    expect(screen.getByText('30 credits on the way')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy 30 credits' })).toBeDisabled();
  });

  test('a double tap orders once', async () => {
    const { billing } = await openCredits();
    billing.orderProduct.mockReturnValue(new Promise(() => {}));

    fireEvent.press(screen.getByRole('button', { name: 'Buy 30 credits' }));
    await pressButton('Buy 30 credits');

    expect(billing.orderProduct).toHaveBeenCalledTimes(1);
  });
});

test('the history loads a page at a time, down to the first row', async () => {
  const rows = Array.from({ length: 13 }, (_, index) => buildLedgerRow(13 - index));
  const credits = createFakeCredits(buildBalance({ ledgerSequence: 13 }));
  credits.listLedgerRows.mockImplementation(async (_userId, maxSequence, maxCount) =>
    rows.filter((row) => row.sequence <= maxSequence).slice(0, maxCount),
  );
  await openCredits({ credits });
  await settleQueries();
  expect(screen.getAllByTestId('ledger-row')).toHaveLength(10);

  await pressButton('Show earlier');

  expect(screen.getAllByTestId('ledger-row')).toHaveLength(13);
  expect(screen.queryByRole('button', { name: 'Show earlier' })).toBeNull();
});

describe('banners', () => {
  test.each(['/', '/cases'])('one shows on %s', async (url) => {
    await renderApp({ url, services: { ads: ADS_WITH_BANNER } });

    expect(screen.getByText('Banner ad')).toBeOnTheScreen();
  });

  test('none is mounted during a count, not even on Home below the Counter', async () => {
    const draft = buildDraft({ counts: { lymphocyte: 1 } });
    await renderApp({ drafts: [draft], services: { ads: ADS_WITH_BANNER } });

    fireEvent.press(screen.getByTestId('resume-draft'));
    await advanceTime();

    expect(screen.getByTestId('counter-total')).toBeOnTheScreen();
    expect(screen.queryByText('Banner ad', { includeHiddenElements: true })).toBeNull();
  });
});
