import { addNetworkStateListener, type NetworkState } from 'expo-network';

import { nativeNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test('a repeated network state is reported once', () => {
  const listener = jest.fn();
  nativeNetwork.addChangeListener(listener);
  const emitState = jest.mocked(addNetworkStateListener).mock.calls[0]![0];

  emitState({ type: 'WIFI', isConnected: true } as NetworkState);
  emitState({ type: 'WIFI', isConnected: true } as NetworkState);
  emitState({ type: 'NONE', isConnected: false } as NetworkState);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
