from pydantic import AwareDatetime, Field

from sorrel.api_model import ApiModel


class BackupInfo(ApiModel):
    etag: str = Field(description="Opaque, with its quotes. Send it unchanged as If-Match.")
    size_bytes: int
    device_id: str = Field(description="The device that uploaded the archive.")
    created_at: AwareDatetime = Field(description="The time of the last upload.")


class BackupStatus(ApiModel):
    backup: BackupInfo | None


class UploadQuery(ApiModel):
    device_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")
