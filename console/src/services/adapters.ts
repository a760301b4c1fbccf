import type { ApiClient, ClinicianSocket } from '@sorrel/api-client';

export interface Adapters {
  createApi(token: string | null): ApiClient;
  createSocket(token: string): ClinicianSocket;
  /** Holds the session, drafts and unsent replies. */
  storage: Storage;
}
