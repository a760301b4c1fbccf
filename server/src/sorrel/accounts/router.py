from fastapi import APIRouter

from sorrel.accounts import service, sessions
from sorrel.accounts.dependencies import ClientAddress, CurrentPrincipal
from sorrel.accounts.schemas import (
    AccountProfile,
    CodeReceipt,
    CodeRequest,
    CodeVerification,
    SignInResult,
)
from sorrel.context import ContextDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/request")
async def request_code(
    context: ContextDependency, client_address: ClientAddress, body: CodeRequest
) -> CodeReceipt:
    """Emails a six-digit code, which replaces any earlier one."""
    return await service.request_code(context, body.email, client_address)


@router.post("/auth/verify")
async def verify_code(
    context: ContextDependency, client_address: ClientAddress, body: CodeVerification
) -> SignInResult:
    """Exchanges a code for a token. An unknown address gets a new patient account."""
    return await service.verify_code(context, body, client_address)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: ContextDependency, principal: CurrentPrincipal) -> None:
    """Revokes the token and disconnects the sockets that use it."""
    await sessions.sign_out(context, principal)


@router.post("/auth/sign-out-others", status_code=204)
async def sign_out_other_devices(context: ContextDependency, principal: CurrentPrincipal) -> None:
    """Revokes every other token of the account and disconnects the sockets that use them."""
    await sessions.sign_out_other_devices(context, principal)


@router.get("/account")
async def get_account(principal: CurrentPrincipal) -> AccountProfile:
    return AccountProfile(
        id=principal.account_id, role=principal.role, display_name=principal.display_name
    )
