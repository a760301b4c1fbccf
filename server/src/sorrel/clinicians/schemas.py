from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, StringConstraints

from sorrel.accounts.schemas import Email
from sorrel.api_model import ApiModel

SingleLine = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=100, pattern=r"^[^\x00-\x1f]+$")
]


class NewClinician(ApiModel):
    email: Email
    name: SingleLine
    registration_number: SingleLine


class ClinicianSelector(ApiModel):
    """Exactly one of the fields is set."""

    email: Email | None = None
    id: UUID | None = None


class Clinician(ApiModel):
    id: UUID
    display_name: str
    registration_number: str
    disabled_at: AwareDatetime | None
