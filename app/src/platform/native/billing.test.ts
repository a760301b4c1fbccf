import { EventEmitter, requireNativeModule } from 'expo';

import { createNativeBilling } from './billing';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

const storeBilling = Object.assign(new EventEmitter<{ onPurchasesChange(): void }>(), {
  getPrice: jest.fn(),
  getOwnership: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(requireNativeModule).mockReturnValue(storeBilling);
});

test('loads the native module named StoreBilling', () => {
  createNativeBilling();
  expect(requireNativeModule).toHaveBeenCalledWith('StoreBilling');
});

describe.each([
  ['getProPrice', 'getPrice', '£14.99'],
  ['getOwnership', 'getOwnership', 'notOwned'],
  ['purchasePro', 'purchase', 'pending'],
  ['restore', 'restore', 'owned'],
] as const)('%s', (methodName, nativeName, nativeResult) => {
  test(`returns the result of ${nativeName} for the Pro product`, async () => {
    storeBilling[nativeName].mockResolvedValue(nativeResult);
    await expect(createNativeBilling()[methodName]()).resolves.toBe(nativeResult);
    expect(storeBilling[nativeName]).toHaveBeenCalledWith('sorrel_pro_lifetime');
  });

  test(`rejects when ${nativeName} rejects`, async () => {
    storeBilling[nativeName].mockRejectedValue(new Error('Service unavailable'));
    await expect(createNativeBilling()[methodName]()).rejects.toThrow('Service unavailable');
  });
});

test('addChangeListener forwards onPurchasesChange until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeBilling().addChangeListener(listener);

  storeBilling.emit('onPurchasesChange');
  unsubscribe();
  storeBilling.emit('onPurchasesChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
