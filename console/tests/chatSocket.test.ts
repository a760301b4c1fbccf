import { createPatientSocket } from '@sorrel/api-client';
import type { ManagerOptions } from 'socket.io-client';
import { beforeEach, expect, test, vi } from 'vitest';

const TOKEN_DELAY_MS = 8_000;
const MAX_FIRST_RECONNECTION_DELAY_MS = 1_500;
const HANDSHAKE_FRAME = '0{"sid":"a","upgrades":[],"pingInterval":25000,"pingTimeout":20000}';

/** The part of `WebSocket` that the client uses. It opens no connection. */
class FakeWebSocket {
  readonly send = vi.fn();
  readonly close = vi.fn();
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  completeHandshake(): void {
    this.onopen?.();
    this.onmessage?.({ data: HANDSHAKE_FRAME });
  }
}

let currentWebSocket: FakeWebSocket;

// The real client runs, with only its WebSocket replaced.
vi.mock('socket.io-client', async (importOriginal) => {
  const { io, WebSocket } = await importOriginal<typeof import('socket.io-client')>();
  class FakeTransport extends WebSocket {
    override createSocket(): FakeWebSocket {
      currentWebSocket = new FakeWebSocket();
      return currentWebSocket;
    }
  }
  return {
    io: (url: string, options: Partial<ManagerOptions>) =>
      io(url, { ...options, transports: [FakeTransport] }),
  };
});

beforeEach(() => {
  vi.useFakeTimers();
});

async function readTokenSlowly(): Promise<string> {
  await new Promise((resolve) => setTimeout(resolve, TOKEN_DELAY_MS));
  return 'token';
}

/** Opens a connection, drops it while `getToken` is pending, and opens the next one. */
async function reconnectDuringTokenRead(getToken: () => Promise<string>): Promise<FakeWebSocket> {
  createPatientSocket({ baseUrl: 'https://api.example', getToken }).connect();
  currentWebSocket.completeHandshake();
  currentWebSocket.onclose?.();
  await vi.advanceTimersByTimeAsync(MAX_FIRST_RECONNECTION_DELAY_MS);
  currentWebSocket.completeHandshake();
  return currentWebSocket;
}

test('a reconnection during a slow getToken sends one CONNECT packet', async () => {
  const webSocket = await reconnectDuringTokenRead(readTokenSlowly);

  await vi.advanceTimersByTimeAsync(TOKEN_DELAY_MS);

  expect(webSocket.send.mock.calls).toEqual([['40{"token":"token"}']]);
});

test('a getToken that rejects after a reconnection leaves the new connection open', async () => {
  const getToken = vi.fn(readTokenSlowly).mockImplementationOnce(async () => {
    await readTokenSlowly();
    throw new Error('The keychain is locked.');
  });
  const webSocket = await reconnectDuringTokenRead(getToken);

  await vi.advanceTimersByTimeAsync(TOKEN_DELAY_MS);

  expect(webSocket.close).not.toHaveBeenCalled();
});

/** Returns the `connect` listener of a connected socket that has just received `resync`. */
async function receiveResync(): Promise<() => void> {
  const socket = createPatientSocket({ baseUrl: 'https://api.example', getToken: () => 'token' });
  socket.connect();
  currentWebSocket.completeHandshake();
  currentWebSocket.onmessage?.({ data: '40{"sid":"b"}' });
  await vi.advanceTimersByTimeAsync(0);
  const listener = vi.fn();
  socket.subscribe('connect', listener);
  currentWebSocket.onmessage?.({ data: '42["resync",{}]' });
  return listener;
}

test('resync notifies the connect listeners within 5 seconds', async () => {
  const listener = await receiveResync();

  await vi.advanceTimersByTimeAsync(5_000);

  expect(listener).toHaveBeenCalledOnce();
});

test('a disconnection cancels a pending resync', async () => {
  const listener = await receiveResync();

  currentWebSocket.onclose?.();
  await vi.advanceTimersByTimeAsync(5_000);

  expect(listener).not.toHaveBeenCalled();
});
