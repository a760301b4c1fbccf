export { ApiError, type ApiErrorCode } from './api-error';
export type { BackupUpload, TransferProgress } from './backup-transfer';
export {
  createClinicianSocket,
  createPatientSocket,
  type ClinicianEvents,
  type ClinicianSocket,
  type PatientEvents,
  type PatientSocket,
} from './chat-socket';
export { TRANSFER_STALL_TIMEOUT_MS, type ClientOptions } from './client-options';
export { createApiClient, type ApiClient } from './http-client';
export { getMessageLength, isSendable, MAX_MESSAGE_LENGTH, toMessageBody } from './message-body';
export type * from './types';
