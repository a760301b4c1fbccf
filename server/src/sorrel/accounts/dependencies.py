from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sorrel.accounts.models import Role
from sorrel.accounts.sessions import Principal, authenticate_token, require_role
from sorrel.context import ContextDependency
from sorrel.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_principal(
    context: ContextDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    return await authenticate_token(context, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_patient(principal: CurrentPrincipal) -> Principal:
    return require_role(principal, Role.USER)


async def get_clinician(principal: CurrentPrincipal) -> Principal:
    return require_role(principal, Role.CLINICIAN)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentPatient = Annotated[Principal, Depends(get_patient)]
CurrentClinician = Annotated[Principal, Depends(get_clinician)]
ClientAddress = Annotated[str, Depends(get_client_address)]
