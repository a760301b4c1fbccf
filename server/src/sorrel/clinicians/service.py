from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorrel.accounts.models import Account, Role
from sorrel.accounts.sessions import revoke_all_sessions
from sorrel.audit.models import AuditAction
from sorrel.audit.service import record_event
from sorrel.chat.triage import unassign_active_threads
from sorrel.clinicians.schemas import Clinician, ClinicianSelector, NewClinician
from sorrel.context import Context


class ClinicianError(Exception):
    """A refusal that is reported to the operator."""


async def add_clinician(context: Context, new_clinician: NewClinician) -> Clinician:
    now = context.clock()
    account = Account(
        email_hash=context.keyring.hash_email(new_clinician.email),
        role=Role.CLINICIAN,
        display_name=new_clinician.name,
        registration_number=new_clinician.registration_number,
        created_at=now,
    )
    async with context.database.begin_transaction() as session:
        session.add(account)
        try:
            await session.flush()
        except IntegrityError:
            raise ClinicianError("An account with this email already exists.") from None
        record_event(session, AuditAction.CLINICIAN_ADDED, clinician_id=account.id, now=now)
    return Clinician.model_validate(account, from_attributes=True)


async def disable_clinician(context: Context, selector: ClinicianSelector) -> Clinician:
    now = context.clock()
    async with context.database.begin_transaction() as session:
        account = await get_clinician_account(context, session, selector)
        if account.disabled_at is None:
            account.disabled_at = now
            await revoke_all_sessions(session, account.id)
            await unassign_active_threads(session, account.id)
            record_event(session, AuditAction.CLINICIAN_DISABLED, clinician_id=account.id, now=now)
    return Clinician.model_validate(account, from_attributes=True)


async def enable_clinician(context: Context, selector: ClinicianSelector) -> Clinician:
    now = context.clock()
    async with context.database.begin_transaction() as session:
        account = await get_clinician_account(context, session, selector)
        if account.disabled_at is not None:
            account.disabled_at = None
            record_event(session, AuditAction.CLINICIAN_ENABLED, clinician_id=account.id, now=now)
    return Clinician.model_validate(account, from_attributes=True)


async def list_clinicians(context: Context) -> list[Clinician]:
    async with context.database.begin_transaction() as session:
        accounts = await session.exec(
            select(Account).where(Account.role == Role.CLINICIAN).order_by(col(Account.created_at))
        )
    return [Clinician.model_validate(account, from_attributes=True) for account in accounts]


async def get_clinician_account(
    context: Context, session: AsyncSession, selector: ClinicianSelector
) -> Account:
    condition = (
        Account.email_hash == context.keyring.hash_email(selector.email)
        if selector.email is not None
        else Account.id == selector.id
    )
    accounts = await session.exec(select(Account).where(Account.role == Role.CLINICIAN, condition))
    account = accounts.first()
    if account is None:
        raise ClinicianError("No clinician has this email or id.")
    return account
