import { ApiError, type ApiErrorCode } from '@sorrel/api-client';

const UNEXPECTED_ERROR_TEXT = 'Something went wrong. Try again.';

const ERROR_TEXTS: Partial<Record<ApiErrorCode, string>> = {
  invalid_request: 'That wasn’t accepted. Check it and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  forbidden: 'This address has no clinician account. Ask your administrator to add you.',
  account_disabled: 'This account has been turned off. Contact your administrator.',
  not_found: 'This thread is no longer available.',
  thread_closed: 'This thread has been closed.',
  unloaded_messages: 'Not closed: a new message arrived. Read it first.',
  payload_too_large: 'That’s too long. Shorten it and try again.',
  rate_limited: 'Too many requests.',
  email_locked: 'Too many wrong codes.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  service_unavailable: 'Sorrel is unavailable right now. Try again in a moment.',
  timeout: 'Sorrel took too long to answer. Try again.',
  network: 'Can’t reach Sorrel. Check your connection and try again.',
  unexpected_response: 'Can’t reach Sorrel. Try again in a moment.',
};

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function describeErrorCode(code: ApiErrorCode): string {
  return ERROR_TEXTS[code] ?? UNEXPECTED_ERROR_TEXT;
}

export function describeError(error: unknown): string {
  const text = describeErrorCode(getErrorCode(error));
  if (!(error instanceof ApiError) || !error.retryAfterSeconds) {
    return text;
  }
  const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
  return `${text} Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`;
}
