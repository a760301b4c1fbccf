"""Response headers that protect the console and keep API responses out of caches."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # The console's component library injects style elements.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' data:",
        "font-src 'self' data:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(), geolocation=(), microphone=()",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}
# Vite puts a content hash in the name of each file under this path.
HASHED_ASSET_PATH = "/assets/"
HASHED_ASSET_CACHE_CONTROL = "public, max-age=31536000, immutable"


def get_cache_control(path: str, status: int, content_type: str) -> str:
    is_asset = path.startswith(HASHED_ASSET_PATH) and not content_type.startswith("text/html")
    return HASHED_ASSET_CACHE_CONTROL if is_asset and status in (200, 304) else "no-store"


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS)
                headers["Cache-Control"] = get_cache_control(
                    scope["path"], message["status"], headers.get("Content-Type", "")
                )
            await send(message)

        await self._app(scope, receive, send_with_headers if scope["type"] == "http" else send)
