import type { ErrorDetail, ErrorResponse, ServerErrorCode } from './types';

/** `unexpected_response` is a response that is not the API's own, such as a proxy's error page. */
export type ApiErrorCode = ServerErrorCode | 'timeout' | 'network' | 'unexpected_response';

/** Branch on `code`. `message` is for developers: never show it to a user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** Set for `rate_limited` and `email_locked`. */
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds: number | null = null) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  static fromDetail(detail: ErrorDetail): ApiError {
    return new ApiError(detail.code, detail.message, detail.retryAfterSeconds);
  }
}

export function isErrorDetail(value: unknown): value is ErrorDetail {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

export function isErrorResponse(value: unknown): value is ErrorResponse {
  return (
    typeof value === 'object' && value !== null && 'error' in value && isErrorDetail(value.error)
  );
}
