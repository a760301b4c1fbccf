import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeBilling, FAKE_PRO_PRICE, type FakeBilling } from '@dev/fakes/fakeBilling';
import type { StringStorage } from '@dev/fakes/stringStorage';
import { openTestStore, type TestStore } from '@dev/testing/openTestStore';

import type { Ownership } from '@/platform/billing';
import { createProValues, type ProValues } from '@/storage/proValues';

import { createProService, type ProService } from './pro.service';

interface Fixture extends ProValues, Pick<TestStore, 'adapters' | 'connection'> {
  billing: FakeBilling;
  service: ProService;
}

async function createFixture(storage?: StringStorage): Promise<Fixture> {
  const { adapters, connection } = await openTestStore({ storage });
  const billing = createFakeBilling(adapters.storage);
  const database = createProValues(connection);
  const service = createProService({ appLifecycle: adapters.appLifecycle, billing, database });
  return { ...database, adapters, billing, connection, service };
}

describe('purchase', () => {
  test.each([
    ['success', 'owned', 'owned'],
    ['pending', 'pending', 'pending'],
    ['cancel', 'cancelled', 'notOwned'],
    ['error', 'failed', 'notOwned'],
  ] as const)('on %s returns %s and leaves ownership %s', async (outcome, expected, ownership) => {
    const { billing, service, proOwnership } = await createFixture();
    billing.setNextOutcome(outcome);

    expect(await service.purchase()).toBe(expected);
    expect(proOwnership.getSnapshot()).toBe(ownership);
  });

  test('does not unlock Pro while pending', async () => {
    const { billing, service } = await createFixture();
    billing.setNextOutcome('pending');
    await service.purchase();

    expect(service.isPro()).toBe(false);
  });

  test('opens one store dialog for concurrent calls', async () => {
    const { billing, service } = await createFixture();
    const purchasePro = jest.spyOn(billing, 'purchasePro');
    await Promise.all([service.purchase(), service.purchase()]);

    expect(purchasePro).toHaveBeenCalledTimes(1);
  });

  test('can be retried after a failure', async () => {
    const { billing, service } = await createFixture();
    billing.setNextOutcome('error');
    await service.purchase();
    billing.setNextOutcome('success');

    expect(await service.purchase()).toBe('owned');
  });

  test('is not reverted by a query that started before it', async () => {
    const { billing, service } = await createFixture();
    const slowQuery = flushPromises<Ownership>('notOwned');
    jest.spyOn(billing, 'getOwnership').mockReturnValueOnce(slowQuery);
    await Promise.all([service.refreshOwnership(), service.purchase()]);

    expect(service.isPro()).toBe(true);
  });
});

describe('restore', () => {
  test('unlocks a purchase from an earlier install', async () => {
    const { billing, service } = await createFixture();
    billing.addEarlierPurchase();

    expect(await service.restore()).toBe('owned');
    expect(service.isPro()).toBe(true);
  });

  test('returns notOwned when the store has no purchase', async () => {
    const { service } = await createFixture();

    expect(await service.restore()).toBe('notOwned');
  });

  test('keeps Pro when the store is unreachable', async () => {
    const { billing, service } = await createFixture();
    await service.purchase();
    billing.setReachable(false);

    expect(await service.restore()).toBe('failed');
    expect(service.isPro()).toBe(true);
  });

  test('keeps Pro when the sign-in dialog is cancelled', async () => {
    const { billing, service } = await createFixture();
    await service.purchase();
    jest.spyOn(billing, 'restore').mockResolvedValueOnce('cancelled');

    expect(await service.restore()).toBe('cancelled');
    expect(service.isPro()).toBe(true);
  });
});

describe('start', () => {
  test('reads ownership from the store', async () => {
    const { billing, service } = await createFixture();
    await billing.purchasePro();
    service.start();
    await flushPromises();

    expect(service.isPro()).toBe(true);
  });

  test('keeps cached Pro after a restart with the store unreachable', async () => {
    const firstLaunch = await createFixture();
    await firstLaunch.service.purchase();
    firstLaunch.billing.setReachable(false);
    const { service } = await createFixture(firstLaunch.adapters.storage);
    service.start();
    await flushPromises();

    expect(service.isPro()).toBe(true);
  });

  test('refreshes on foreground', async () => {
    const { adapters, billing, service } = await createFixture();
    service.start();
    await billing.purchasePro();
    adapters.appLifecycle.emitForeground();
    await flushPromises();

    expect(service.isPro()).toBe(true);
  });

  test('unlocks Pro when a pending purchase completes', async () => {
    const { billing, service } = await createFixture();
    service.start();
    billing.setNextOutcome('pending');
    await service.purchase();
    billing.completePendingPurchase();
    await flushPromises();

    expect(service.isPro()).toBe(true);
  });

  test.each(['success', 'pending'] as const)('applies a refund after %s', async (outcome) => {
    const { billing, service, proOwnership } = await createFixture();
    service.start();
    billing.setNextOutcome(outcome);
    await service.purchase();
    billing.refundPurchase();
    await flushPromises();

    expect(proOwnership.getSnapshot()).toBe('notOwned');
  });

  test('returns a function that removes both listeners', async () => {
    const { adapters, billing, service } = await createFixture();
    const stopService = service.start();
    const getOwnership = jest.spyOn(billing, 'getOwnership');
    stopService();
    adapters.appLifecycle.emitForeground();
    billing.refundPurchase();

    expect(getOwnership).not.toHaveBeenCalled();
  });
});

test('refreshOwnership recovers Pro after the database is erased', async () => {
  const { connection, service } = await createFixture();
  await service.purchase();
  await connection.erase();
  await service.refreshOwnership();

  expect(service.isPro()).toBe(true);
});

describe('getPrice', () => {
  test('returns the price from the store', async () => {
    const { service } = await createFixture();

    expect(await service.getPrice()).toBe(FAKE_PRO_PRICE);
  });

  test('rejects when the store is unreachable', async () => {
    const { billing, service } = await createFixture();
    billing.setReachable(false);

    await expect(service.getPrice()).rejects.toThrow('Simulated store connection failure');
  });
});
