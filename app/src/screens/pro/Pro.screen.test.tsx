import type { FakeBilling } from '@dev/fakes/fakeBilling';
import { advanceTimers, pressControl, renderApp, type TestApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

const PURCHASE_LABEL = 'Unlock Pro for £14.99';

async function openPro(arrangeStore?: (billing: FakeBilling) => unknown): Promise<TestApp> {
  const app = await renderApp({ arrange: ({ adapters }) => arrangeStore?.(adapters.billing) });
  await pressControl(/^Sorrel Pro/);
  return app;
}

test('the purchase button is disabled while the price loads', async () => {
  await openPro((billing) =>
    jest.spyOn(billing, 'getProPrice').mockReturnValue(new Promise(() => undefined)),
  );

  expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
});

test('a retry shows the price once the store is reachable', async () => {
  const { adapters } = await openPro((billing) => billing.setReachable(false));
  adapters.billing.setReachable(true);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
});

test('a successful purchase shows the owned state', async () => {
  await openPro();

  await pressControl(PURCHASE_LABEL);

  expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
  expect(screen.queryByText(PURCHASE_LABEL)).toBeNull();
});

test.each([
  ['cancel', 'Cancelled. You haven’t been charged.'],
  ['error', 'The purchase didn’t go through'],
  ['pending', 'Waiting for your payment'],
] as const)(
  'purchase outcome "%s" shows its message and leaves Pro locked',
  async (outcome, message) => {
    const { services } = await openPro((billing) => billing.setNextOutcome(outcome));

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.pro.isPro()).toBe(false);
  },
);

test('a pending purchase shows the owned state when the store completes it', async () => {
  const { adapters } = await openPro((billing) => billing.setNextOutcome('pending'));
  await pressControl(PURCHASE_LABEL);

  act(() => adapters.billing.completePendingPurchase());
  await advanceTimers();

  expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
});

test('a restore of an earlier purchase shows the owned state', async () => {
  await openPro((billing) => billing.addEarlierPurchase());

  await pressControl('Restore purchase');

  expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
});

test('a restore without a purchase reports that there is none', async () => {
  await openPro();

  await pressControl('Restore purchase');

  expect(screen.getByText('No purchase to restore')).toBeOnTheScreen();
});

test('a restore with an unreachable store reports the failure', async () => {
  await openPro((billing) => billing.setReachable(false));

  await pressControl('Restore purchase');

  expect(screen.getByText('We couldn’t check your purchases')).toBeOnTheScreen();
});
