import unicodedata
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StrictBool, model_validator
from pydantic_core import PydanticCustomError

from sorrel.accounts.models import Role
from sorrel.api_model import ApiModel
from sorrel.chat.models import ThreadStatus

MAX_BODY_LENGTH = 4000
MAX_PAGE_SIZE = 100
DEFAULT_PAGE_SIZE = 50
MAX_SEQUENCE = 2**31 - 1
MAX_QUEUE_COUNT = 1000
# Unicode's control and format characters, such as U+200B ZERO WIDTH SPACE.
INVISIBLE_CATEGORIES = frozenset({"Cc", "Cf"})


def is_blank(text: str) -> bool:
    return all(
        character.isspace() or unicodedata.category(character) in INVISIBLE_CATEGORIES
        for character in text
    )


def check_body(body: str) -> str:
    if "\x00" in body:
        raise PydanticCustomError("nul", "String should not contain NUL")
    if is_blank(body):
        raise PydanticCustomError("blank", "String should not be blank")
    return body


# With a length constraint, Pydantic also rejects lone surrogates.
Body = Annotated[
    str, Field(strict=True, min_length=1, max_length=MAX_BODY_LENGTH), AfterValidator(check_body)
]
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class Message(ApiModel):
    id: UUID
    thread_id: UUID
    sequence: int = Field(description="1, 2, 3 without gaps, across all threads of one patient.")
    client_message_id: str
    sender_role: Role
    sender_name: str = Field(description="A clinician's name, or the patient's pseudonym.")
    body: str
    sent_at: AwareDatetime


class Thread(ApiModel):
    """A thread as its patient sees it."""

    id: UUID
    status: ThreadStatus
    is_priority: bool
    last_message_id: UUID
    last_sequence: int
    version: int = Field(description="Increases with every change. Keep the highest one.")
    created_at: AwareDatetime
    updated_at: AwareDatetime = Field(description="The time of the last message, or of the close.")


class QueueThread(Thread):
    """A thread as clinicians see it."""

    patient_name: str = Field(description="A pseudonym.")
    is_urgent: bool
    waiting_since: AwareDatetime | None = Field(
        description="The time of the oldest unanswered message. Null unless the thread is open."
    )
    unanswered_count: int
    assignee_id: UUID | None
    assignee_name: str | None


class HistoryQuery(ApiModel):
    before: SequenceNumber | None = Field(default=None, description="Page towards older messages.")
    after: SequenceNumber | None = Field(default=None, description="Page towards newer messages.")
    limit: PageSize = DEFAULT_PAGE_SIZE

    @model_validator(mode="after")
    def check_direction(self) -> Self:
        if self.before is not None and self.after is not None:
            raise PydanticCustomError("direction", "Give either before or after, not both")
        return self


class MessagePage(ApiModel):
    messages: list[Message] = Field(description="In ascending order of sequence.")
    has_more: bool = Field(description="Whether more messages lie in the direction of paging.")


class PatientHistory(MessagePage):
    thread: Thread | None = Field(description="The latest thread. Null before the first message.")


class ThreadHistory(MessagePage):
    thread: QueueThread
    previous_thread_id: UUID | None = Field(
        description="The same patient's thread before this one. Null for their first thread."
    )


class QueueQuery(ApiModel):
    status: ThreadStatus = ThreadStatus.OPEN
    cursor: str | None = Field(
        default=None,
        pattern=r"^[0-3]_[0-9]{1,16}_[0-9a-f]{32}$",
        description="The nextCursor of the previous page.",
    )
    limit: PageSize = DEFAULT_PAGE_SIZE


class QueuePage(ApiModel):
    threads: list[QueueThread]
    next_cursor: str | None


class QueueCounts(ApiModel):
    """Each count stops at 1,000."""

    open: int
    answered: int
    closed: int


class AssignmentRequest(ApiModel):
    take_over: StrictBool = Field(description="Whether to replace another clinician.")


class UrgencyRequest(ApiModel):
    is_urgent: StrictBool


class OutgoingMessage(ApiModel):
    client_message_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")
    body: Body


class PatientMessageRequest(OutgoingMessage):
    """The payload of `message:send` from a patient."""

    is_pro: StrictBool


class ClinicianMessageRequest(OutgoingMessage):
    """The payload of `message:send` from a clinician."""

    thread_id: UUID
    last_loaded_sequence: SequenceNumber | None = Field(
        default=None,
        strict=True,
        description="The reply answers no later message. When absent, it answers all of them.",
    )


class MessageAcknowledgement(ApiModel):
    message: Message


class CloseRequest(ApiModel):
    """The payload of `thread:close`."""

    thread_id: UUID
    last_message_id: UUID


class CloseAcknowledgement(ApiModel):
    thread: QueueThread


class ThreadRemoval(ApiModel):
    """The payload of `thread:remove`: the patient deleted their account."""

    thread_id: UUID
