import { ApiError, type PatientSocket } from '@sorrel/api-client';

import type { Network } from '@/platform/network';
import type { PatientApi, Server } from '@/platform/server';

import type { StringStorage } from './stringStorage';

const IS_OFFLINE_KEY = 'isOffline';

export interface FakeNetwork extends Network {
  isOnline(): boolean;
  /** Offline, the socket is closed and no request leaves the device. It survives a restart. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(storage: StringStorage): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: () => storage.get(IS_OFFLINE_KEY) !== 'true',
    setOnline(isOnline) {
      storage.set(IS_OFFLINE_KEY, String(!isOnline));
      [...listeners].forEach((listener) => listener(isOnline));
    },
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function routeApi(api: PatientApi, network: FakeNetwork): PatientApi {
  function assertOnline(): void {
    if (!network.isOnline()) throw new ApiError('network', 'The fake network is offline.');
  }

  const entries = Object.entries<(argument: never) => Promise<unknown>>(api).map(
    ([name, sendRequest]) => [
      name,
      async (argument: never) => {
        assertOnline();
        return sendRequest(argument).finally(assertOnline);
      },
    ],
  );
  return Object.fromEntries(entries);
}

function routeSocket(socket: PatientSocket, network: FakeNetwork): PatientSocket {
  const offlineListeners = new Set<() => void>();
  let removeNetworkListener: (() => void) | undefined;

  function applyNetworkState(): void {
    if (network.isOnline()) return socket.connect();
    socket.disconnect();
    offlineListeners.forEach((listener) => listener());
  }

  return {
    ...socket,
    connect() {
      removeNetworkListener ??= network.addChangeListener(applyNetworkState);
      applyNetworkState();
    },
    disconnect() {
      removeNetworkListener?.();
      removeNetworkListener = undefined;
      socket.disconnect();
    },
    subscribe(name, listener) {
      const unsubscribe = socket.subscribe(name, listener);
      if (name === 'offline') offlineListeners.add(listener as () => void);
      return () => {
        offlineListeners.delete(listener as () => void);
        unsubscribe();
      };
    },
  };
}

/** Returns `server`, real or fake, as a device on `network` reaches it. */
export function routeThroughNetwork(server: Server, network: FakeNetwork): Server {
  return {
    createApi: (token) => routeApi(server.createApi(token), network),
    createSocket: (getToken) => routeSocket(server.createSocket(getToken), network),
  };
}
