import { createFakeServer, type FakeServer } from '@dev/fakes/fakeServer';
import type { StringStorage } from '@dev/fakes/stringStorage';
import { createTestAdapters, DEFAULT_TEST_TIME } from '@dev/testing/createTestAdapters';
import { signInTestUser } from '@dev/testing/signInTestUser';

import { buildTimeline } from '@/domain/chat/timeline';

import { createServices } from '../createServices';

export async function advanceTime(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds);
}

export function createServer() {
  return createFakeServer({ getNow: () => new Date(DEFAULT_TEST_TIME) });
}

/** A process with an open store that has not started its services. */
export async function openPhone(server: FakeServer, storage?: StringStorage) {
  const adapters = createTestAdapters({ server, storage });
  const services = createServices(adapters);
  await services.connection.open();
  const { chatMessages, chatOutbox } = services.database;
  const listTimeline = () =>
    buildTimeline(chatMessages.listAfter(0), chatOutbox.getSnapshot()).map(
      ({ body, state }) => `${body}: ${state}`,
    );
  return { ...services, services, adapters, server, listTimeline };
}

/** Requires fake timers. */
export async function startSignedInPhone(server = createServer()) {
  const phone = await openPhone(server);
  await signInTestUser(phone.services);
  const stop = phone.start();
  await advanceTime();
  return { ...phone, stop };
}
