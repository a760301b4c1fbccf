import {
  createApiClient,
  createPatientSocket,
  type ApiClient,
  type ClientOptions,
  type PatientSocket,
} from '@sorrel/api-client';

/** The routes that the app calls. */
export type PatientApi = Pick<
  ApiClient,
  | 'deleteAccount'
  | 'deleteBackup'
  | 'downloadBackup'
  | 'exportAccount'
  | 'getBackupStatus'
  | 'getHistory'
  | 'getTopics'
  | 'requestCode'
  | 'signOut'
  | 'signOutOtherDevices'
  | 'uploadBackup'
  | 'verifyCode'
>;

export interface Server {
  createApi(token: string | null): PatientApi;
  createSocket(getToken: ClientOptions['getToken']): PatientSocket;
}

export function createRemoteServer(baseUrl: string): Server {
  return {
    createApi: (token) => createApiClient({ baseUrl, getToken: () => token }),
    createSocket: (getToken) => createPatientSocket({ baseUrl, getToken }),
  };
}
