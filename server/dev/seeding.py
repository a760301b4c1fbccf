"""Fills an empty development database through the server's own services."""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import uuid4

from dev.sample_data import SAMPLE_THREADS, TEST_CLINICIAN, SampleThread
from sorrel.accounts.service import get_or_create_account
from sorrel.accounts.sessions import Principal, authenticate_token, sign_out, start_session
from sorrel.chat.schemas import ClinicianMessageRequest, CloseRequest, PatientMessageRequest
from sorrel.chat.sending import send_message
from sorrel.chat.triage import close_thread, set_urgency
from sorrel.clinicians.service import add_clinician, list_clinicians
from sorrel.context import Context, open_context
from sorrel.settings import Settings

REPLY_DELAY = timedelta(hours=2)


async def seed_database(settings: Settings, *, has_sample_threads: bool) -> None:
    """Do nothing if the database already has a clinician."""
    async with open_context(settings) as context:
        if await list_clinicians(context):
            return
        await add_clinician(context, TEST_CLINICIAN)
        if has_sample_threads:
            clinician = await create_principal(context, TEST_CLINICIAN.email)
            for sample in SAMPLE_THREADS:
                await seed_thread(context, clinician, sample)
            await sign_out(context, clinician)


async def create_principal(context: Context, email: str) -> Principal:
    async with context.database.begin_transaction() as session:
        email_hash = context.keyring.hash_email(email)
        account = await get_or_create_account(session, email_hash, context.clock())
        token = start_session(context, session, account).token
    return await authenticate_token(context, token)


def freeze_clock(context: Context, now: datetime) -> Context:
    return replace(context, clock=lambda: now)


async def seed_thread(context: Context, clinician: Principal, sample: SampleThread) -> None:
    patient = await create_principal(context, sample.patient_email)
    asked_at = context.clock() - sample.age
    for index, body in enumerate(sample.questions):
        question = PatientMessageRequest(
            client_message_id=str(uuid4()), body=body, is_pro=sample.is_pro
        )
        question_context = freeze_clock(context, asked_at + timedelta(minutes=index))
        message = (await send_message(question_context, patient, question)).message
    await sign_out(context, patient)

    reply_context = freeze_clock(context, asked_at + REPLY_DELAY)
    if sample.reply is not None:
        reply = ClinicianMessageRequest(
            client_message_id=str(uuid4()), body=sample.reply, thread_id=message.thread_id
        )
        message = (await send_message(reply_context, clinician, reply)).message
    if sample.is_urgent:
        await set_urgency(context, clinician.account_id, message.thread_id, is_urgent=True)
    if sample.is_closed:
        request = CloseRequest(thread_id=message.thread_id, last_message_id=message.id)
        await close_thread(reply_context, clinician.account_id, request)
