"""The size limit of request bodies."""

from collections.abc import Collection

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_REQUEST_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Unlike Starlette's middleware, which answers in plain text, it keeps the error shape."""

    def __init__(self, app: ASGIApp, exempt_routes: Collection[tuple[str, str]]) -> None:
        """`exempt_routes` holds the (method, path) of each route that enforces its own limit."""
        self._app = app
        self._exempt_routes = exempt_routes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_REQUEST_BODY_BYTES:
                raise HTTPException(413, f"The body exceeds {MAX_REQUEST_BODY_BYTES} bytes.")
            return message

        is_limited = (
            scope["type"] == "http" and (scope["method"], scope["path"]) not in self._exempt_routes
        )
        await self._app(scope, receive_with_limit if is_limited else receive, send)
