from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select

from sorrel.accounts.models import Account, AuthSession, SignInChallenge
from sorrel.accounts.sessions import revoke_all_sessions
from sorrel.audit.service import list_thread_entries
from sorrel.backups.service import delete_backup_row, find_backup_info, remove_archive
from sorrel.chat.history import list_patient_messages, list_patient_threads
from sorrel.chat.models import ChatThread
from sorrel.context import Context
from sorrel.errors import ApiError, ErrorCode
from sorrel.privacy.schemas import AccountExport, ExportedAccount, ExportedSession
from sorrel.rate_limits.service import Quota, consume_quota


async def export_account(context: Context, account_id: UUID) -> AccountExport:
    quota = Quota("exports", str(account_id), context.settings.exports_per_hour, timedelta(hours=1))
    await consume_quota(context, quota)
    async with context.database.begin_transaction() as session:
        account = await session.get(Account, account_id)
        auth_sessions = await session.exec(
            select(AuthSession)
            .where(AuthSession.account_id == account_id)
            .order_by(col(AuthSession.created_at))
        )
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted.")
    threads = await list_patient_threads(context, account_id)
    return AccountExport(
        exported_at=context.clock(),
        account=ExportedAccount.model_validate(account, from_attributes=True),
        sessions=[
            ExportedSession.model_validate(auth_session, from_attributes=True)
            for auth_session in auth_sessions
        ],
        threads=threads,
        messages=await list_patient_messages(context, account_id),
        access_log=await list_thread_entries(context, [thread.id for thread in threads]),
        backup=await find_backup_info(context, account_id),
    )


async def delete_account(context: Context, account_id: UUID) -> list[UUID]:
    """Delete the account with its sessions, chat and backup. Return the threads' ids."""
    email_hash = select(Account.email_hash).where(Account.id == account_id).scalar_subquery()
    async with context.database.begin_transaction() as session:
        # Threads before the account: sending locks them in that order, and the reverse deadlocks.
        deleted_threads = await session.exec(
            delete(ChatThread)
            .where(col(ChatThread.patient_id) == account_id)
            .returning(col(ChatThread.id))
        )
        await revoke_all_sessions(session, account_id)
        await session.exec(
            delete(SignInChallenge).where(col(SignInChallenge.email_hash) == email_hash)
        )
        backup_path = await delete_backup_row(session, account_id)
        await session.exec(delete(Account).where(col(Account.id) == account_id))
    await remove_archive(context, backup_path)
    return list(deleted_threads.scalars())
