import { create, type AxiosRequestConfig } from 'axios';

import { ApiError } from './api-error';
import { createBackupTransfers, type BackupTransfers } from './backup-transfer';
import { REQUEST_TIMEOUT_MS, type ClientOptions } from './client-options';
import { convertRequestError } from './request-error';
import type { operations } from './schema.generated';
import type {
  AssignmentRequest,
  CodeRequest,
  CodeVerification,
  HistoryQuery,
  QueueQuery,
  UrgencyRequest,
} from './types';

const NO_CONTENT_STATUS = 204;

type ResponseBody<Operation extends keyof operations> = operations[Operation]['responses'] extends {
  200: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

interface RequestArguments {
  getHealth: [];
  requestCode: [body: CodeRequest];
  verifyCode: [body: CodeVerification];
  signOut: [];
  signOutOtherDevices: [];
  getAccount: [];
  exportAccount: [];
  deleteAccount: [];
  getHistory: [query?: HistoryQuery];
  getQueue: [query?: QueueQuery];
  getQueueCounts: [];
  getThreadHistory: [threadId: string, query?: HistoryQuery];
  assignThread: [threadId: string, body: AssignmentRequest];
  unassignThread: [threadId: string];
  setThreadUrgency: [threadId: string, body: UrgencyRequest];
  getBackupStatus: [];
  deleteBackup: [];
  getTopics: [code: string];
}

/** Mapped over the generated operations, so a route without a method fails to compile. */
export type ApiClient = BackupTransfers & {
  [Operation in Exclude<keyof operations, keyof BackupTransfers>]: (
    ...requestArguments: RequestArguments[Operation]
  ) => Promise<ResponseBody<Operation>>;
};

/**
 * One method per route. A failed request rejects with an `ApiError`.
 *
 * @example
 * const api = createApiClient({ baseUrl, getToken: () => session.token });
 * const { messages, hasMore } = await api.getHistory({ after: 12 });
 */
export function createApiClient({ baseUrl, getToken }: ClientOptions): ApiClient {
  const http = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Without it, a timeout has the same code as an aborted request.
    transitional: { clarifyTimeoutError: true },
  });

  async function sendPublicRequest<Operation extends keyof operations>(
    config: AxiosRequestConfig,
  ): Promise<ResponseBody<Operation>> {
    const { status, data } = await http.request<unknown>(config).catch((error: unknown) => {
      throw convertRequestError(error);
    });
    // A captive portal answers any request with status 200 and a web page.
    if (status !== NO_CONTENT_STATUS && (typeof data !== 'object' || data === null)) {
      throw new ApiError('unexpected_response', `The response with status ${status} is not JSON.`);
    }
    return (status === NO_CONTENT_STATUS ? undefined : data) as ResponseBody<Operation>;
  }

  async function getAuthHeaders(): Promise<Record<string, string>> {
    const token = await getToken();
    return token === null ? {} : { Authorization: `Bearer ${token}` };
  }

  async function sendRequest<Operation extends keyof operations>(
    config: AxiosRequestConfig,
  ): Promise<ResponseBody<Operation>> {
    return sendPublicRequest<Operation>({ ...config, headers: await getAuthHeaders() });
  }

  return {
    getHealth: () => sendPublicRequest<'getHealth'>({ url: '/health' }),

    requestCode: (data) =>
      sendPublicRequest<'requestCode'>({ method: 'POST', url: '/auth/request', data }),
    verifyCode: (data) =>
      sendPublicRequest<'verifyCode'>({ method: 'POST', url: '/auth/verify', data }),
    signOut: () => sendRequest<'signOut'>({ method: 'POST', url: '/auth/sign-out' }),
    signOutOtherDevices: () =>
      sendRequest<'signOutOtherDevices'>({ method: 'POST', url: '/auth/sign-out-others' }),

    getAccount: () => sendRequest<'getAccount'>({ url: '/account' }),
    exportAccount: () => sendRequest<'exportAccount'>({ url: '/account/export' }),
    deleteAccount: () => sendRequest<'deleteAccount'>({ method: 'DELETE', url: '/account' }),

    getHistory: (params) => sendRequest<'getHistory'>({ url: '/chat/messages', params }),

    getQueue: (params) => sendRequest<'getQueue'>({ url: '/chat/queue', params }),
    getQueueCounts: () => sendRequest<'getQueueCounts'>({ url: '/chat/queue/counts' }),
    getThreadHistory: (threadId, params) =>
      sendRequest<'getThreadHistory'>({ url: buildThreadUrl(threadId, 'messages'), params }),
    assignThread: (threadId, data) =>
      sendRequest<'assignThread'>({
        method: 'PUT',
        url: buildThreadUrl(threadId, 'assignee'),
        data,
      }),
    unassignThread: (threadId) =>
      sendRequest<'unassignThread'>({
        method: 'DELETE',
        url: buildThreadUrl(threadId, 'assignee'),
      }),
    setThreadUrgency: (threadId, data) =>
      sendRequest<'setThreadUrgency'>({
        method: 'PUT',
        url: buildThreadUrl(threadId, 'urgency'),
        data,
      }),

    getBackupStatus: () => sendRequest<'getBackupStatus'>({ url: '/backup/status' }),
    ...createBackupTransfers(http, getAuthHeaders),
    deleteBackup: () => sendRequest<'deleteBackup'>({ method: 'DELETE', url: '/backup' }),

    getTopics: (code) => sendPublicRequest<'getTopics'>({ url: '/topics', params: { code } }),
  };
}

function buildThreadUrl(threadId: string, resource: string): string {
  return `/chat/threads/${encodeURIComponent(threadId)}/${resource}`;
}
