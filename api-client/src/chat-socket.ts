import { io, type Socket } from 'socket.io-client';

import { ApiError, isErrorDetail, isErrorResponse } from './api-error';
import { REQUEST_TIMEOUT_MS, type ClientOptions } from './client-options';
import type {
  ClinicianMessageRequest,
  CloseAcknowledgement,
  CloseRequest,
  ErrorResponse,
  Message,
  MessageAcknowledgement,
  PatientMessageRequest,
  QueueThread,
  SocketAuth,
  Thread,
  ThreadRemoval,
} from './types';

const REFUSAL_RETRY_DELAY_MS = 3_000;
const MAX_RESYNC_DELAY_MS = 5_000;

interface ConnectionEvents {
  /** Fetch what was missed. Also fires on a connected socket, after the server has lost events. */
  connect: () => void;
  /** The connection was lost, or an attempt failed. The socket keeps trying by itself. */
  offline: () => void;
  /** The token was refused. The socket stays closed until the next `connect()`. */
  unauthorized: () => void;
}

export interface PatientEvents extends ConnectionEvents {
  'message:new': (message: Message) => void;
  'thread:update': (thread: Thread) => void;
}

export interface ClinicianEvents extends ConnectionEvents {
  /** Only for threads assigned to this clinician. */
  'message:new': (message: Message) => void;
  'thread:update': (thread: QueueThread) => void;
  'thread:remove': (removal: ThreadRemoval) => void;
}

interface ChatSocket<Events> {
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Returns a function that removes the listener. */
  subscribe<Name extends keyof Events & string>(name: Name, listener: Events[Name]): () => void;
}

/**
 * Requests reject with an `ApiError`. After `timeout` or `network` the server may have stored the
 * message, so resend it with the same `clientMessageId`.
 */
export interface PatientSocket extends ChatSocket<PatientEvents> {
  sendMessage(request: PatientMessageRequest): Promise<Message>;
}

export interface ClinicianSocket extends ChatSocket<ClinicianEvents> {
  sendMessage(request: ClinicianMessageRequest): Promise<Message>;
  closeThread(request: CloseRequest): Promise<QueueThread>;
}

/**
 * @example
 * const socket = createPatientSocket({ baseUrl, getToken });
 * socket.subscribe('message:new', storeMessage);
 * socket.connect();
 */
export function createPatientSocket(options: ClientOptions): PatientSocket {
  const socket = createSocket(options);
  return {
    ...manageConnection<PatientEvents>(socket),
    sendMessage: async (request) =>
      (await emitRequest<MessageAcknowledgement>(socket, 'message:send', request)).message,
  };
}

export function createClinicianSocket(options: ClientOptions): ClinicianSocket {
  const socket = createSocket(options);
  return {
    ...manageConnection<ClinicianEvents>(socket),
    sendMessage: async (request) =>
      (await emitRequest<MessageAcknowledgement>(socket, 'message:send', request)).message,
    closeThread: async (request) =>
      (await emitRequest<CloseAcknowledgement>(socket, 'thread:close', request)).thread,
  };
}

function createSocket({ baseUrl, getToken }: ClientOptions): Socket {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    auth: (sendAuth) => {
      const { engine } = socket.io;
      Promise.resolve()
        .then(getToken)
        .then(
          (token) => {
            // After a reconnection, this would be the new engine's second CONNECT, which is refused.
            if (socket.io.engine === engine) {
              sendAuth({ token: token ?? '' } satisfies SocketAuth);
            }
          },
          // An unreadable token is not a refused one: closing the transport schedules a retry.
          () => engine.close(),
        );
    },
  });
  return socket;
}

function manageConnection<Events>(socket: Socket): ChatSocket<Events> {
  const connectListeners = new Set<() => void>();
  const offlineListeners = new Set<() => void>();
  const unauthorizedListeners = new Set<() => void>();
  const listenersByName: Partial<Record<string, Set<() => void>>> = {
    connect: connectListeners,
    offline: offlineListeners,
    unauthorized: unauthorizedListeners,
  };
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let resyncTimer: ReturnType<typeof setTimeout> | undefined;

  const notifyConnect = (): void => connectListeners.forEach((listener) => listener());
  socket.on('connect', notifyConnect);
  socket.on('resync', () => {
    // Every client receives this event at once, so a random delay spreads their requests.
    clearTimeout(resyncTimer);
    resyncTimer = setTimeout(notifyConnect, Math.random() * MAX_RESYNC_DELAY_MS);
  });

  // socket.io-client retries after network failures, but not after the server refuses or ends a
  // connection. In those cases `socket.active` is false.
  socket.on('disconnect', (reason) => {
    clearTimeout(resyncTimer);
    if (reason === 'io client disconnect') {
      return;
    }
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), 0);
    }
    offlineListeners.forEach((listener) => listener());
  });
  socket.on('connect_error', (error) => {
    if ('data' in error && isErrorDetail(error.data) && error.data.code === 'unauthorized') {
      unauthorizedListeners.forEach((listener) => listener());
      return;
    }
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
    offlineListeners.forEach((listener) => listener());
  });

  return {
    connect() {
      clearTimeout(retryTimer);
      if (!socket.active) {
        socket.connect();
      }
    },
    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    isConnected: () => socket.connected,
    subscribe(name: string, listener) {
      const callback = listener as () => void;
      const listeners = listenersByName[name];
      if (listeners !== undefined) {
        listeners.add(callback);
        return () => void listeners.delete(callback);
      }
      socket.on(name, callback);
      return () => void socket.off(name, callback);
    },
  };
}

async function emitRequest<Acknowledgement>(
  socket: Socket,
  name: string,
  request: object,
): Promise<Acknowledgement> {
  // socket.io-client would buffer the event and send it later, after the caller has given up.
  if (!socket.connected) {
    throw new ApiError('network', `Cannot emit ${name} while the socket is disconnected.`);
  }
  let acknowledgement: Acknowledgement | ErrorResponse;
  try {
    acknowledgement = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, request);
  } catch {
    throw socket.connected
      ? new ApiError('timeout', `${name} was not acknowledged within ${REQUEST_TIMEOUT_MS} ms.`)
      : new ApiError('network', `The socket disconnected before ${name} was acknowledged.`);
  }
  if (isErrorResponse(acknowledgement)) {
    throw ApiError.fromDetail(acknowledgement.error);
  }
  return acknowledgement;
}
