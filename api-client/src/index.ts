export { ApiError, type ApiErrorCode } from './api-error';
export type {
  BackupDownload,
  BackupUpload,
  NativeFilePart,
  TransferOptions,
  TransferProgress,
} from './backup-transfer';
export {
  createClinicianSocket,
  createPatientSocket,
  type ChatSocket,
  type ClinicianEvents,
  type ClinicianSocket,
  type ConnectionEvents,
  type PatientEvents,
  type PatientSocket,
} from './chat-socket';
export {
  REQUEST_TIMEOUT_MS,
  TRANSFER_STALL_TIMEOUT_MS,
  type ClientOptions,
} from './client-options';
export { createApiClient, type ApiClient } from './http-client';
export { getMessageLength, isSendable, MAX_MESSAGE_LENGTH, toMessageBody } from './message-body';
export type * from './types';
