from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Request, Response
from fastapi.responses import StreamingResponse

from sorrel.accounts.dependencies import CurrentPatient
from sorrel.backups import service
from sorrel.backups.multipart import ARCHIVE_FIELD_NAME, stream_archive
from sorrel.backups.schemas import BackupInfo, BackupStatus, UploadQuery
from sorrel.context import ContextDependency
from sorrel.errors import ApiError, ErrorCode

BACKUP_PATH = "/backup"
ARCHIVE_MEDIA_TYPE = "application/octet-stream"
BINARY_SCHEMA = {"type": "string", "format": "binary"}
# FastAPI reads a declared body before it authenticates, so this one is only documented.
UPLOAD_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": [ARCHIVE_FIELD_NAME],
                "properties": {ARCHIVE_FIELD_NAME: BINARY_SCHEMA},
            }
        }
    },
}

router = APIRouter(tags=["backups"])


async def get_expected_etag(
    if_match: Annotated[str | None, Header()] = None,
    if_none_match: Annotated[str | None, Header()] = None,
) -> str | None:
    if if_match is None and if_none_match == "*":
        return None
    if if_match not in (None, "*") and if_none_match is None:
        return if_match
    raise ApiError(
        ErrorCode.PRECONDITION_REQUIRED, "Send either If-Match with an ETag or If-None-Match: *."
    )


@router.get(f"{BACKUP_PATH}/status")
async def get_backup_status(context: ContextDependency, patient: CurrentPatient) -> BackupStatus:
    """The current backup's metadata, without its bytes."""
    return BackupStatus(backup=await service.find_backup_info(context, patient.account_id))


@router.get(
    BACKUP_PATH,
    response_class=StreamingResponse,
    responses={
        200: {
            "content": {ARCHIVE_MEDIA_TYPE: {"schema": BINARY_SCHEMA}},
            "headers": {"ETag": {"schema": {"type": "string"}}},
        }
    },
)
async def download_backup(context: ContextDependency, patient: CurrentPatient) -> StreamingResponse:
    download = await service.download_backup(context, patient.account_id)
    headers = {"ETag": download.info.etag, "Content-Length": str(download.info.size_bytes)}
    return StreamingResponse(download.chunks, media_type=ARCHIVE_MEDIA_TYPE, headers=headers)


@router.put(BACKUP_PATH, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_backup(
    context: ContextDependency,
    patient: CurrentPatient,
    query: Annotated[UploadQuery, Query()],
    expected_etag: Annotated[str | None, Depends(get_expected_etag)],
    request: Request,
    response: Response,
) -> BackupInfo:
    """Replaces the backup that If-Match names, or creates the first with If-None-Match: *."""
    chunks = stream_archive(request, context.settings.backup_stall_timeout_seconds)
    upload = service.Upload(query.device_id, expected_etag, chunks)
    info = await service.upload_backup(context, patient.account_id, upload)
    response.headers["ETag"] = info.etag
    return info


@router.delete(BACKUP_PATH, status_code=204)
async def delete_backup(context: ContextDependency, patient: CurrentPatient) -> None:
    """Also succeeds when there is no backup."""
    await service.delete_backup(context, patient.account_id)
