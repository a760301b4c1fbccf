"""The one error shape of HTTP responses, socket acknowledgements and refused connections."""

from collections.abc import Iterable, Mapping
from enum import StrEnum
from typing import Any

from sorrel.api_model import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    ACCOUNT_DISABLED = "account_disabled"
    NOT_FOUND = "not_found"
    BACKUP_NOT_FOUND = "backup_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    REQUEST_TIMEOUT = "request_timeout"
    THREAD_CLOSED = "thread_closed"
    UNLOADED_MESSAGES = "unloaded_messages"
    PRECONDITION_FAILED = "precondition_failed"
    PRECONDITION_REQUIRED = "precondition_required"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    EMAIL_LOCKED = "email_locked"
    INTERNAL_ERROR = "internal_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


HTTP_STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.ACCOUNT_DISABLED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.BACKUP_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.REQUEST_TIMEOUT: 408,
    ErrorCode.THREAD_CLOSED: 409,
    ErrorCode.UNLOADED_MESSAGES: 409,
    ErrorCode.PRECONDITION_FAILED: 412,
    ErrorCode.PRECONDITION_REQUIRED: 428,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.EMAIL_LOCKED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorDetail(ApiModel):
    """Clients branch on `code`. `message` is for developers and may change."""

    code: ErrorCode
    message: str
    retry_after_seconds: int | None


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    """A refusal that is reported to the client."""

    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.detail = ErrorDetail(
            code=code, message=message, retry_after_seconds=retry_after_seconds
        )


def build_validation_error(errors: Iterable[Mapping[str, Any]]) -> ApiError:
    """Name each invalid field without repeating its value, which may not be encodable."""
    descriptions = [
        f"{'.'.join(map(str, error['loc'])) or 'payload'}: {error['msg']}" for error in errors
    ]
    return ApiError(ErrorCode.INVALID_REQUEST, "; ".join(descriptions))
