from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints
from pydantic_core import PydanticCustomError

from sorrel.accounts.models import Role
from sorrel.api_model import ApiModel

MAX_EMAIL_LENGTH = 254
ENCODED_WORD_PREFIX = "=?"


def normalize_email(email: str) -> str:
    try:
        validated_email = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise PydanticCustomError("email", "Input should be an email address") from None
    # Python's email package decodes an RFC 2047 encoded word in a header, also inside an address.
    if ENCODED_WORD_PREFIX in validated_email.local_part:
        raise PydanticCustomError("email", "Input should not contain an encoded word")
    return (validated_email.ascii_email or validated_email.normalized).lower()


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]


class CodeRequest(ApiModel):
    email: Email


class CodeReceipt(ApiModel):
    expires_in_seconds: int


class CodeVerification(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    role: Role | None = Field(
        default=None, description="If given, an account of another role is refused as forbidden."
    )


class AccountProfile(ApiModel):
    id: UUID
    role: Role
    display_name: str = Field(description="A clinician's name, or a patient's pseudonym.")


class SignInResult(ApiModel):
    token: str
    expires_at: AwareDatetime
    account: AccountProfile


class SocketAuth(ApiModel):
    token: str = Field(max_length=1024)
