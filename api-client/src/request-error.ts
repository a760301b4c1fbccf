import { AxiosError, isAxiosError } from 'axios';

import { ApiError, isErrorResponse } from './api-error';
import { REQUEST_TIMEOUT_MS } from './client-options';

const MAX_ERROR_BODY_BYTES = 4_096;

/** A download's error body is binary too. It is ASCII, so no `TextDecoder` is needed. */
function parseErrorBody(body: unknown): unknown {
  if (typeof body !== 'object' || body === null || !('byteLength' in body)) {
    return body;
  }
  const bytes = new Uint8Array(body as ArrayBuffer).subarray(0, MAX_ERROR_BODY_BYTES);
  try {
    return JSON.parse(String.fromCharCode(...bytes));
  } catch {
    return null;
  }
}

export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<unknown>(error)) {
    return error;
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', `No response arrived within ${REQUEST_TIMEOUT_MS} ms.`);
  }
  if (error.response === undefined) {
    return new ApiError('network', 'The server is unreachable.');
  }
  const body = parseErrorBody(error.response.data);
  if (isErrorResponse(body)) {
    return ApiError.fromDetail(body.error);
  }
  return new ApiError('unexpected_response', `The response has status ${error.response.status}.`);
}
