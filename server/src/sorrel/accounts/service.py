"""Sign-in by email code."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorrel.accounts.client_address import hash_client
from sorrel.accounts.models import Account, Role, SignInChallenge
from sorrel.accounts.schemas import CodeReceipt, CodeVerification, SignInResult
from sorrel.accounts.sessions import start_session
from sorrel.context import Context
from sorrel.errors import ApiError, ErrorCode
from sorrel.mail import MailDeliveryError
from sorrel.rate_limits.service import Quota, consume_quota, count_seconds_until, refund_quota

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
LOCKOUT_DURATION = timedelta(minutes=15)
QUOTA_WINDOW = timedelta(hours=1)
PSEUDONYM_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXZ"
PSEUDONYM_LENGTH = 6

CODE_MAIL_SUBJECT = "Your Sorrel sign-in code"
CODE_MAIL_TEXT = """\
Your Sorrel sign-in code is {code}

It works once and expires in {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


async def request_code(context: Context, email: str, client_address: str) -> CodeReceipt:
    """Email a new code. It never reads the account, so it cannot reveal whether one exists."""
    settings = context.settings
    email_hash = context.keyring.hash_email(email)
    client_quota = Quota(
        "code_requests_per_client",
        hash_client(context, client_address),
        settings.code_requests_per_client_per_hour,
        QUOTA_WINDOW,
    )
    email_quota = Quota(
        "code_requests_per_email",
        email_hash.hex(),
        settings.code_requests_per_email_per_hour,
        QUOTA_WINDOW,
    )
    await consume_quota(context, client_quota)
    await consume_quota(context, email_quota)
    try:
        code = await create_code(context, email_hash)
        await send_code(context, email, code)
    except ApiError:
        # Otherwise retries during a lockout or an SMTP outage would block the address for an hour.
        await refund_quota(context, email_quota)
        raise
    return CodeReceipt(expires_in_seconds=CODE_LIFETIME_MINUTES * 60)


async def create_code(context: Context, email_hash: bytes) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    now = context.clock()
    async with context.database.begin_transaction() as session:
        challenge = await lock_challenge(session, email_hash, now)
        if challenge.failure_count >= MAX_FAILED_ATTEMPTS:
            raise build_lockout_error(challenge, now)
        challenge.code_hash = context.keyring.hash_code(email_hash, code)
        challenge.code_expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return code


async def send_code(context: Context, email: str, code: str) -> None:
    text = CODE_MAIL_TEXT.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        await context.mail_sender.send_mail(recipient=email, subject=CODE_MAIL_SUBJECT, text=text)
    except MailDeliveryError as error:
        logger.error("Sending a sign-in code failed: %s", error)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The code could not be sent.") from None


async def verify_code(
    context: Context, verification: CodeVerification, client_address: str
) -> SignInResult:
    client_quota = Quota(
        "code_attempts_per_client",
        hash_client(context, client_address),
        context.settings.code_attempts_per_client_per_hour,
        QUOTA_WINDOW,
    )
    await consume_quota(context, client_quota)

    email_hash = context.keyring.hash_email(verification.email)
    code_hash = context.keyring.hash_code(email_hash, verification.code)
    now = context.clock()
    async with context.database.begin_transaction() as session:
        challenge = await lock_challenge(session, email_hash, now)
        if challenge.failure_count >= MAX_FAILED_ATTEMPTS:
            raise build_lockout_error(challenge, now)
        if is_code_valid(challenge, code_hash, now):
            await session.delete(challenge)
            account = await get_or_create_account(session, email_hash, now)
            check_account_access(account, verification.role)
            return start_session(context, session, account)
        challenge.failure_count += 1
        challenge.failures_expire_at = now + LOCKOUT_DURATION

    # Raised after the commit: an exception inside the transaction would roll back the count.
    if challenge.failure_count >= MAX_FAILED_ATTEMPTS:
        raise build_lockout_error(challenge, now)
    raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used.")


async def lock_challenge(
    session: AsyncSession, email_hash: bytes, now: datetime
) -> SignInChallenge:
    """Return the address's row, locked until the transaction ends, without expired failures."""
    # Unlike SELECT FOR UPDATE, an upsert also serializes requests for a row that doesn't exist.
    result = await session.exec(
        insert(SignInChallenge)
        .values(email_hash=email_hash, failure_count=0)
        .on_conflict_do_update(index_elements=["email_hash"], set_={"email_hash": email_hash})
        .returning(SignInChallenge)
    )
    challenge: SignInChallenge = result.scalar_one()
    if challenge.failures_expire_at is not None and challenge.failures_expire_at <= now:
        challenge.failure_count = 0
        challenge.failures_expire_at = None
    return challenge


def is_code_valid(challenge: SignInChallenge, code_hash: bytes, now: datetime) -> bool:
    if challenge.code_hash is None or challenge.code_expires_at is None:
        return False
    return now < challenge.code_expires_at and hmac.compare_digest(challenge.code_hash, code_hash)


def build_lockout_error(challenge: SignInChallenge, now: datetime) -> ApiError:
    return ApiError(
        ErrorCode.EMAIL_LOCKED,
        f"The address is locked after {MAX_FAILED_ATTEMPTS} failed attempts.",
        retry_after_seconds=count_seconds_until(challenge.failures_expire_at or now, now),
    )


async def get_or_create_account(session: AsyncSession, email_hash: bytes, now: datetime) -> Account:
    account = (await session.exec(select(Account).where(Account.email_hash == email_hash))).first()
    if account is None:
        account = Account(
            email_hash=email_hash, role=Role.USER, display_name=generate_pseudonym(), created_at=now
        )
        session.add(account)
        await session.flush()
    return account


def check_account_access(account: Account, required_role: Role | None) -> None:
    if account.disabled_at is not None:
        raise ApiError(ErrorCode.ACCOUNT_DISABLED, "An operator disabled this account.")
    if required_role is not None and account.role is not required_role:
        raise ApiError(ErrorCode.FORBIDDEN, f"The account's role is not {required_role}.")


def generate_pseudonym() -> str:
    suffix = "".join(secrets.choice(PSEUDONYM_ALPHABET) for _ in range(PSEUDONYM_LENGTH))
    return f"Patient {suffix}"
