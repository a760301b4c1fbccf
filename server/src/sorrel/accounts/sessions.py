"""Issuing, checking and revoking session tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ARRAY, Uuid, any_, bindparam, func
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorrel.accounts.models import Account, AuthSession, Role
from sorrel.accounts.schemas import AccountProfile, SignInResult
from sorrel.context import Context
from sorrel.errors import ApiError, ErrorCode
from sorrel.keyring import TOKEN_ALGORITHM

REVOCATION_CHANNEL = "session_revoked"

_active_sessions = (
    select(AuthSession.account_id, Account.role, Account.display_name)
    .join_from(AuthSession, Account)
    .where(col(AuthSession.expires_at) > bindparam("now"), col(Account.disabled_at).is_(None))
)
SELECT_ACTIVE_SESSION = _active_sessions.where(col(AuthSession.id) == bindparam("session_id"))
SELECT_ACTIVE_SESSION_IDS = _active_sessions.with_only_columns(col(AuthSession.id)).where(
    col(AuthSession.id) == any_(bindparam("session_ids", type_=ARRAY(Uuid)))
)


@dataclass(frozen=True, slots=True)
class Principal:
    """The account on whose behalf a request or a socket acts."""

    session_id: UUID
    account_id: UUID
    role: Role
    display_name: str


def start_session(context: Context, session: AsyncSession, account: Account) -> SignInResult:
    settings = context.settings
    lifetime_hours = (
        settings.clinician_session_hours
        if account.role is Role.CLINICIAN
        else settings.patient_session_hours
    )
    now = context.clock()
    auth_session = AuthSession(
        account_id=account.id, created_at=now, expires_at=now + timedelta(hours=lifetime_hours)
    )
    session.add(auth_session)
    claims = {"sub": str(account.id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return SignInResult(
        token=jwt.encode(claims, context.keyring.token_key, algorithm=TOKEN_ALGORITHM),
        expires_at=auth_session.expires_at,
        account=AccountProfile(id=account.id, role=account.role, display_name=account.display_name),
    )


async def authenticate_token(context: Context, token: str) -> Principal:
    try:
        claims = jwt.decode(
            token,
            context.keyring.token_key,
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "jti", "sub"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid or expired.") from None
    return await load_principal(context, UUID(claims["jti"]))


async def load_principal(context: Context, session_id: UUID) -> Principal:
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(
            SELECT_ACTIVE_SESSION, {"session_id": session_id, "now": context.clock()}
        )
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session has expired or was revoked.")
    return Principal(session_id, row.account_id, row.role, row.display_name)


def require_role(principal: Principal, role: Role) -> Principal:
    if principal.role is not role:
        raise ApiError(ErrorCode.FORBIDDEN, f"This operation requires the role {role}.")
    return principal


async def filter_active_sessions(context: Context, session_ids: list[UUID]) -> set[UUID]:
    async with context.database.connect_autocommit() as connection:
        active_ids = await connection.scalars(
            SELECT_ACTIVE_SESSION_IDS, {"session_ids": session_ids, "now": context.clock()}
        )
    return set(active_ids)


async def sign_out(context: Context, principal: Principal) -> None:
    async with context.database.begin_transaction() as session:
        await session.exec(delete(AuthSession).where(col(AuthSession.id) == principal.session_id))
        await notify_revocation(session, principal.account_id)


async def sign_out_other_devices(context: Context, principal: Principal) -> None:
    async with context.database.begin_transaction() as session:
        await session.exec(
            delete(AuthSession).where(
                col(AuthSession.account_id) == principal.account_id,
                col(AuthSession.id) != principal.session_id,
            )
        )
        await notify_revocation(session, principal.account_id)


async def revoke_all_sessions(session: AsyncSession, account_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.account_id) == account_id))
    await notify_revocation(session, account_id)


async def notify_revocation(session: AsyncSession, account_id: UUID) -> None:
    """On commit, every server process rechecks the sockets of `account_id`."""
    await session.exec(select(func.pg_notify(REVOCATION_CHANNEL, str(account_id))))
