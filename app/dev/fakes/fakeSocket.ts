import {
  ApiError,
  type ClientOptions,
  type Message,
  type PatientEvents,
  type PatientMessageRequest,
  type PatientSocket,
} from '@sorrel/api-client';

export interface FakeSocket extends PatientSocket {
  /** Null while disconnected. */
  getConnectedToken(): string | null;
  emit<Name extends keyof PatientEvents>(
    name: Name,
    ...payload: Parameters<PatientEvents[Name]>
  ): void;
}

interface FakeSocketOptions extends Pick<ClientOptions, 'getToken'> {
  /** Returns the event with which a connection attempt ends. */
  handleConnection(token: string | null): 'connect' | 'offline' | 'unauthorized';
  handleMessage(token: string, request: PatientMessageRequest): Message;
}

/** Has the events of the real socket, and is asynchronous wherever that is. */
export function createFakeSocket({
  getToken,
  handleConnection,
  handleMessage,
}: FakeSocketOptions): FakeSocket {
  const subscriptions = new Set<{ name: string; listener: unknown }>();
  let connectedToken: string | null = null;
  let isActive = false;

  function emit(name: string, ...payload: unknown[]): void {
    for (const subscription of [...subscriptions]) {
      if (subscription.name !== name) continue;
      (subscription.listener as (...values: unknown[]) => void)(...payload);
    }
  }

  async function openConnection(): Promise<void> {
    const token = await getToken();
    if (!isActive || connectedToken !== null) return;
    const eventName = handleConnection(token);
    if (eventName === 'connect') connectedToken = token;
    emit(eventName);
  }

  return {
    emit,
    getConnectedToken: () => connectedToken,
    isConnected: () => connectedToken !== null,
    connect() {
      isActive = true;
      void openConnection();
    },
    disconnect() {
      isActive = false;
      connectedToken = null;
    },
    subscribe(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    async sendMessage(request) {
      await Promise.resolve();
      if (connectedToken === null) throw new ApiError('network', 'The socket is disconnected.');
      return handleMessage(connectedToken, request);
    },
  };
}
