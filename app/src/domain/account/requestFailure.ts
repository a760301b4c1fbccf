import { ApiError } from '@sorrel/api-client';

import { formatCount } from '../text/formatCount';

export interface FailureText {
  title: string;
  body: string;
}

/** Joins both parts, for a field error or a dialog that has its own title. */
export function formatFailure({ title, body }: FailureText): string {
  return `${title}. ${body}`;
}

export function hasErrorCode(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

function formatRetryDelay(seconds: number | null): string {
  return seconds === null ? 'a few minutes' : formatCount(Math.ceil(seconds / 60), 'minute');
}

export function describeLockout(remainingSeconds: number | null): FailureText {
  return {
    title: 'Too many wrong codes',
    body: `To keep your account safe, sign-in is paused. Try again in ${formatRetryDelay(remainingSeconds)}.`,
  };
}

/** Says what went wrong with a server request, and what to do next. */
export function describeRequestFailure(error: unknown): FailureText {
  if (!(error instanceof ApiError)) {
    return {
      title: 'That didn’t work',
      body: 'Check that your phone has free storage, and try again.',
    };
  }
  switch (error.code) {
    case 'network':
    case 'unexpected_response':
      return { title: 'Can’t reach Sorrel', body: 'Check your connection and try again.' };
    case 'timeout':
      return { title: 'That took too long', body: 'Check your connection and try again.' };
    case 'email_locked':
      return describeLockout(error.retryAfterSeconds);
    case 'rate_limited':
      return {
        title: 'Too many tries',
        body: `Try again in ${formatRetryDelay(error.retryAfterSeconds)}.`,
      };
    case 'mail_unavailable':
      return {
        title: 'We couldn’t send the email',
        body: 'Check the address, or try again in a few minutes.',
      };
    case 'forbidden':
    case 'account_disabled':
      return {
        title: 'This is a clinician’s address',
        body: 'Use a personal email address to sign in to the app.',
      };
    case 'unauthorized':
      return { title: 'Your sign-in has expired', body: 'Sign in again, then try once more.' };
    default:
      return {
        title: 'Sorrel has a problem',
        body: 'It’s nothing you did. Try again in a few minutes.',
      };
  }
}
