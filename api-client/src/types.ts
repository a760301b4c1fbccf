import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];

export type ServerErrorCode = Schemas['ErrorCode'];
export type ErrorDetail = Schemas['ErrorDetail'];
export type ErrorResponse = Schemas['ErrorResponse'];

export type CodeRequest = Schemas['CodeRequest'];
export type CodeVerification = Schemas['CodeVerification'];
export type SignInResult = Schemas['SignInResult'];
export type AccountProfile = Schemas['AccountProfile'];

export type Message = Schemas['Message'];
export type Thread = Schemas['Thread'];
export type ThreadStatus = Schemas['ThreadStatus'];
export type QueueThread = Schemas['QueueThread'];
export type HistoryQuery = NonNullable<operations['getHistory']['parameters']['query']>;
export type PatientHistory = Schemas['PatientHistory'];
export type ThreadHistory = Schemas['ThreadHistory'];
export type QueueQuery = NonNullable<operations['getQueue']['parameters']['query']>;
export type QueuePage = Schemas['QueuePage'];
export type QueueCounts = Schemas['QueueCounts'];
export type AssignmentRequest = Schemas['AssignmentRequest'];
export type UrgencyRequest = Schemas['UrgencyRequest'];

export type BackupInfo = Schemas['BackupInfo'];

export type TopicPage = Schemas['TopicPage'];

export type SocketAuth = Schemas['SocketAuth'];
export type PatientMessageRequest = Schemas['PatientMessageRequest'];
export type ClinicianMessageRequest = Schemas['ClinicianMessageRequest'];
export type MessageAcknowledgement = Schemas['MessageAcknowledgement'];
export type CloseRequest = Schemas['CloseRequest'];
export type CloseAcknowledgement = Schemas['CloseAcknowledgement'];
export type ThreadRemoval = Schemas['ThreadRemoval'];
