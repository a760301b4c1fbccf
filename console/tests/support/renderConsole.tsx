import { createApiClient, type ApiClient, type QueueThread } from '@sorrel/api-client';
import { render } from '@testing-library/react';
import { vi, type Mocked } from 'vitest';

import { App } from '../../src/App';
import { createSessionStore } from '../../src/stores/sessionStore';
import { createFakeSocket, type FakeSocket } from './fakeSocket';
import { buildHistory, buildMessage, buildThread, SESSION } from './records';

export interface Fakes {
  api: Mocked<ApiClient>;
  socket: FakeSocket;
}

/** The queue holds two open threads, and each holds one message. */
export function createFakes(): Fakes {
  const threads = [buildThread(), buildThread({ id: 'thread-2', patientName: 'Patient X7Y8Z9' })];
  const getThread = (threadId: string): QueueThread =>
    buildThread(threads.find(({ id }) => id === threadId));

  const api = vi.mockObject(createApiClient({ baseUrl: '', getToken: () => null }));
  api.requestCode.mockResolvedValue({ expiresInSeconds: 600 });
  api.verifyCode.mockResolvedValue(SESSION);
  api.getQueue.mockResolvedValue({ threads, nextCursor: null });
  api.getQueueCounts.mockResolvedValue({ open: 2, answered: 0, closed: 0 });
  api.assignThread.mockImplementation(async (threadId) => getThread(threadId));
  api.getThreadHistory.mockImplementation(async (threadId) =>
    buildHistory({ thread: getThread(threadId), messages: [buildMessage(1, { threadId })] }),
  );
  return { api, socket: createFakeSocket() };
}

export function renderSignedOut({ api, socket }: Fakes): void {
  render(
    <App
      adapters={{ createApi: () => api, createSocket: () => socket, storage: sessionStorage }}
    />,
  );
}

export function renderSignedIn(fakes: Fakes, hash = ''): void {
  window.location.hash = hash;
  createSessionStore(sessionStorage).setState({ session: SESSION });
  renderSignedOut(fakes);
}
