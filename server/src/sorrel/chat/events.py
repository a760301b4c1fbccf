"""Handlers of the Socket.IO events that clients emit."""

from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any, TypeVar

from pydantic import ValidationError
from socketio import AsyncServer
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from sorrel.accounts.models import Role
from sorrel.accounts.schemas import SocketAuth
from sorrel.accounts.sessions import Principal, authenticate_token, load_principal, require_role
from sorrel.accounts.socket_registry import SocketRegistry
from sorrel.api_model import ApiModel
from sorrel.chat import sending, triage
from sorrel.chat.publisher import CLINICIANS_ROOM, ChatPublisher, get_account_room
from sorrel.chat.schemas import (
    ClinicianMessageRequest,
    CloseAcknowledgement,
    CloseRequest,
    MessageAcknowledgement,
    PatientMessageRequest,
)
from sorrel.context import Context
from sorrel.error_handling import describe_exception
from sorrel.errors import ApiError, ErrorCode, ErrorResponse, build_validation_error

Payload = TypeVar("Payload", bound=ApiModel)
EventHandler = Callable[[Principal, object], Awaitable[ApiModel]]


def parse_payload(model: type[Payload], payload: object) -> Payload:
    try:
        return model.model_validate(payload)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from None


def parse_token(auth: object) -> str:
    try:
        return SocketAuth.model_validate(auth).token
    except ValidationError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "auth.token is missing or invalid.") from None


class ChatEventHandlers:
    def __init__(
        self,
        context: Context,
        server: AsyncServer,
        registry: SocketRegistry,
        publisher: ChatPublisher,
    ) -> None:
        self._context = context
        self._server = server
        self._registry = registry
        self._publisher = publisher

    def register(self) -> None:
        self._server.on("connect", self._accept_socket)
        self._server.on("disconnect", self._remove_socket)
        self._server.on("message:send", partial(self._acknowledge_event, self._send_message))
        self._server.on("thread:close", partial(self._acknowledge_event, self._close_thread))
        self._server.on("*", self._refuse_unknown_event)

    async def _accept_socket(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            principal = await authenticate_token(self._context, parse_token(auth))
        except Exception as exception:
            detail = describe_exception(exception)
            raise SocketRefusedError(detail.message, detail.dump_payload()) from None
        self._registry.add_socket(socket_id, principal)
        await self._server.enter_room(socket_id, get_account_room(principal.account_id))
        if principal.role is Role.CLINICIAN:
            await self._server.enter_room(socket_id, CLINICIANS_ROOM)

    async def _remove_socket(self, socket_id: str, _reason: str) -> None:
        self._registry.remove_socket(socket_id)

    async def _acknowledge_event(
        self, handler: EventHandler, socket_id: str, *arguments: object
    ) -> dict[str, Any]:
        """Return the result or the error: python-socketio acknowledges no handler that raises."""
        try:
            principal = self._registry.get_principal(socket_id)
            if principal is None:
                raise ApiError(ErrorCode.UNAUTHORIZED, "The socket is disconnected.")
            if len(arguments) != 1:
                raise ApiError(ErrorCode.INVALID_REQUEST, "The event takes exactly one payload.")
            acknowledgement = await handler(principal, arguments[0])
        except Exception as exception:
            acknowledgement = ErrorResponse(error=describe_exception(exception))
        return acknowledgement.dump_payload()

    async def _refuse_unknown_event(self, *_arguments: object) -> dict[str, Any]:
        error = ApiError(ErrorCode.NOT_FOUND, "The server has no event of this name.")
        return ErrorResponse(error=error.detail).dump_payload()

    async def _send_message(self, sender: Principal, payload: object) -> MessageAcknowledgement:
        request: sending.MessageRequest
        if sender.role is Role.CLINICIAN:
            request = parse_payload(ClinicianMessageRequest, payload)
        elif isinstance(payload, dict) and "threadId" in payload:
            raise ApiError(ErrorCode.FORBIDDEN, "Only a clinician may give threadId.")
        else:
            request = parse_payload(PatientMessageRequest, payload)
        result = await sending.send_message(self._context, sender, request)
        if result.changed_thread is not None:
            await self._publisher.publish_message(result.message, result.changed_thread)
        return MessageAcknowledgement(message=result.message)

    async def _close_thread(self, principal: Principal, payload: object) -> CloseAcknowledgement:
        # The session may have ended since the socket connected.
        clinician = await load_principal(self._context, principal.session_id)
        require_role(clinician, Role.CLINICIAN)
        request = parse_payload(CloseRequest, payload)
        snapshot = await triage.close_thread(self._context, clinician.account_id, request)
        await self._publisher.publish_thread(snapshot)
        return CloseAcknowledgement(thread=snapshot.clinician_view)
