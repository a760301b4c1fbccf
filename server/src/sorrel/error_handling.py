"""Conversion of exceptions to the API's error shape."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from sorrel.database import DATABASE_UNAVAILABLE_ERRORS
from sorrel.errors import (
    HTTP_STATUS_BY_ERROR_CODE,
    ApiError,
    ErrorCode,
    ErrorDetail,
    ErrorResponse,
    build_validation_error,
)

logger = logging.getLogger(__name__)

ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def describe_exception(exception: Exception) -> ErrorDetail:
    if isinstance(exception, ApiError):
        return exception.detail
    if isinstance(exception, RequestValidationError):
        return build_validation_error(exception.errors()).detail
    if isinstance(exception, HTTPException):
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, exception.detail).detail
    if isinstance(exception, DATABASE_UNAVAILABLE_ERRORS):
        logger.error("PostgreSQL is unavailable: %s", type(exception).__name__)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.").detail
    logger.error("Unhandled %s", type(exception).__name__, exc_info=exception)
    return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request.").detail


async def build_error_response(_request: Request, exception: Exception) -> JSONResponse:
    detail = describe_exception(exception)
    headers = dict(exception.headers or {}) if isinstance(exception, HTTPException) else {}
    if detail.retry_after_seconds is not None:
        headers["Retry-After"] = str(detail.retry_after_seconds)
    if detail.code is ErrorCode.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(
        ErrorResponse(error=detail).dump_payload(),
        status_code=HTTP_STATUS_BY_ERROR_CODE[detail.code],
        headers=headers,
    )


def register_error_handlers(app: FastAPI) -> None:
    # Starlette re-raises whatever only the Exception handler matches, so each type is listed.
    expected_types = (ApiError, RequestValidationError, HTTPException, *DATABASE_UNAVAILABLE_ERRORS)
    for exception_type in (*expected_types, Exception):
        app.add_exception_handler(exception_type, build_error_response)
