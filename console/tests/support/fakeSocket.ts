import type { ClinicianEvents, ClinicianSocket } from '@sorrel/api-client';
import { vi, type Mocked } from 'vitest';

import { buildMessage } from './records';

export interface FakeSocket extends Mocked<ClinicianSocket> {
  emit<Name extends keyof ClinicianEvents>(
    name: Name,
    ...payload: Parameters<ClinicianEvents[Name]>
  ): void;
}

/** It starts connected, and acknowledges replies with sequences 2, 3, 4. */
export function createFakeSocket(): FakeSocket {
  const target = new EventTarget();
  let lastSequence = 1;

  const socket: ClinicianSocket = {
    connect: vi.fn(),
    disconnect: vi.fn(),
    isConnected: vi.fn(() => true),
    closeThread: vi.fn(),
    sendMessage: vi.fn(async (request) =>
      buildMessage(++lastSequence, { ...request, senderRole: 'clinician' }),
    ),
    subscribe(name, listener) {
      const handleEvent = (event: Event): void =>
        (listener as (payload: unknown) => void)((event as CustomEvent).detail);
      target.addEventListener(name, handleEvent);
      return () => target.removeEventListener(name, handleEvent);
    },
  };
  return {
    ...vi.mocked(socket),
    emit: (name, ...payload) =>
      void target.dispatchEvent(new CustomEvent(name, { detail: payload.at(0) })),
  };
}
