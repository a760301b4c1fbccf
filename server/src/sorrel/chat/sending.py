"""Sending messages."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import RowMapping
from sqlalchemy.exc import IntegrityError
from sqlmodel import col

from sorrel.accounts.sessions import Principal, load_principal
from sorrel.chat.models import ChatMessage
from sorrel.chat.projections import SELECT_MESSAGES, ThreadSnapshot, build_message, build_snapshot
from sorrel.chat.schemas import ClinicianMessageRequest, Message, PatientMessageRequest
from sorrel.chat.send_statements import SEND_CLINICIAN_MESSAGE, SEND_PATIENT_MESSAGE
from sorrel.chat.thread_lookup import lock_active_thread
from sorrel.context import Context
from sorrel.errors import ApiError, ErrorCode
from sorrel.rate_limits.service import Quota, build_rate_limit_error

QUOTA_WINDOW = timedelta(minutes=1)

MessageRequest = PatientMessageRequest | ClinicianMessageRequest


@dataclass(frozen=True, slots=True)
class SendResult:
    message: Message
    # None when an earlier request stored the message, so that nothing changed.
    changed_thread: ThreadSnapshot | None


async def send_message(context: Context, sender: Principal, request: MessageRequest) -> SendResult:
    """Store and commit the message once, however often it is sent."""
    quota = build_message_quota(context, sender)
    has_conflict = False
    try:
        row = await insert_message(context, sender, request, quota)
    except IntegrityError:
        row, has_conflict = None, True
    if row is not None:
        return build_send_result(sender, request, build_snapshot(row))

    # Nothing was stored. Each remaining query returns or raises if it finds the reason.
    await load_principal(context, sender.session_id)
    stored_message = await find_message(context, sender.account_id, request.client_message_id)
    if stored_message is not None:
        return SendResult(stored_message, changed_thread=None)
    if has_conflict:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "A concurrent change interfered; resend.")
    if isinstance(request, ClinicianMessageRequest):
        async with context.database.begin_transaction() as session:
            await lock_active_thread(session, request.thread_id)
    raise await build_rate_limit_error(context, quota)


def build_message_quota(context: Context, sender: Principal) -> Quota:
    limit = context.settings.messages_per_minute
    return Quota("messages", str(sender.account_id), limit, QUOTA_WINDOW)


async def insert_message(
    context: Context, sender: Principal, request: MessageRequest, quota: Quota
) -> RowMapping | None:
    now = context.clock()
    message_id = uuid4()
    parameters = quota.build_parameters(now) | {
        "now": now,
        "session_id": sender.session_id,
        "message_id": message_id,
        "message_sender_id": sender.account_id,
        "message_client_id": request.client_message_id,
        "message_encrypted_body": context.keyring.encrypt_body(message_id, request.body),
    }
    if isinstance(request, PatientMessageRequest):
        statement = SEND_PATIENT_MESSAGE
        parameters |= {"message_thread_id": uuid4(), "is_pro": request.is_pro}
    else:
        statement = SEND_CLINICIAN_MESSAGE
        parameters |= {
            "message_thread_id": request.thread_id,
            "last_loaded_sequence": request.last_loaded_sequence,
        }
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(statement, parameters)
    return result.mappings().first()


def build_send_result(
    sender: Principal, request: MessageRequest, snapshot: ThreadSnapshot
) -> SendResult:
    thread = snapshot.patient_view
    message = Message(
        id=thread.last_message_id,
        thread_id=thread.id,
        sequence=thread.last_sequence,
        client_message_id=request.client_message_id,
        sender_role=sender.role,
        sender_name=sender.display_name,
        body=request.body,
        sent_at=thread.updated_at,
    )
    return SendResult(message, snapshot)


async def find_message(context: Context, sender_id: UUID, client_message_id: str) -> Message | None:
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(
            SELECT_MESSAGES.where(
                col(ChatMessage.sender_id) == sender_id,
                col(ChatMessage.client_message_id) == client_message_id,
            )
        )
    row = result.mappings().first()
    return None if row is None else build_message(context.keyring, row)
