"""Clients that reach a running server over real HTTP and WebSocket connections."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx
import socketio

from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until

Json = dict[str, Any]


def get_error_code(response: httpx.Response) -> str:
    code: str = response.json()["error"]["code"]
    return code


class SocketClient:
    def __init__(self) -> None:
        self.events: defaultdict[str, list[Json]] = defaultdict(list)
        self.refusal: Json = {}
        self._disconnect_reason = ""
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, payload: self.events[name].append(payload))
        self._client.on("connect_error", self._record_refusal)
        self._client.on("disconnect", self._record_disconnect)

    def _record_disconnect(self, reason: str) -> None:
        self._disconnect_reason = reason

    def _record_refusal(self, error: Json | str) -> None:
        self.refusal = error["data"] if isinstance(error, dict) else {"message": error}

    @property
    def is_connected(self) -> bool:
        return bool(self._client.namespaces)

    async def connect(self, url: str, auth: object, origin: str | None = None) -> None:
        """Return when the server has accepted or refused the connection."""
        try:
            await self._client.connect(
                url,
                auth=auth,
                headers={"Origin": origin} if origin else {},
                transports=["websocket"],
                wait=False,
            )
        except socketio.exceptions.ConnectionError:
            return
        await wait_until(lambda: self.is_connected or self.refusal)

    async def close(self) -> None:
        await self._client.disconnect()

    async def call(self, name: str, payload: object) -> Json:
        acknowledgement: Json = await self._client.call(name, payload, timeout=WAIT_TIMEOUT_SECONDS)
        return acknowledgement

    async def wait_for_events(self, name: str, count: int = 1) -> list[Json]:
        await wait_until(lambda: len(self.events[name]) >= count)
        return self.events[name]

    async def wait_for_disconnect(self) -> str:
        await wait_until(lambda: self._disconnect_reason)
        return self._disconnect_reason

    async def flush_events(self) -> None:
        """Return once every event that the server has already emitted here has arrived."""
        await self.call("flush", {})


@dataclass
class SignedInClient:
    http: httpx.AsyncClient
    socket: SocketClient
    token: str
    account: Json

    async def get_json(self, path: str, **query: str | int) -> Json:
        response = await self.http.get(path, params=query)
        body: Json = response.raise_for_status().json()
        return body


class Patient(SignedInClient):
    async def emit_message(self, body: object = "Hello", **fields: object) -> Json:
        payload = {"clientMessageId": str(uuid4()), "body": body, "isPro": False, **fields}
        return await self.socket.call("message:send", payload)

    async def send_message(self, body: str = "Hello", **fields: object) -> Json:
        message: Json = (await self.emit_message(body, **fields))["message"]
        return message

    async def list_bodies(self, **query: int) -> list[str]:
        history = await self.get_json("/chat/messages", **query)
        return [message["body"] for message in history["messages"]]


class Clinician(SignedInClient):
    async def emit_reply(self, thread_id: str, body: str = "Reply", **fields: object) -> Json:
        payload = {"clientMessageId": str(uuid4()), "body": body, "threadId": thread_id, **fields}
        return await self.socket.call("message:send", payload)

    async def send_reply(self, thread_id: str, body: str = "Reply", **fields: object) -> Json:
        message: Json = (await self.emit_reply(thread_id, body, **fields))["message"]
        return message

    async def close_thread(self, last_message: Json) -> Json:
        payload = {"threadId": last_message["threadId"], "lastMessageId": last_message["id"]}
        return await self.socket.call("thread:close", payload)

    async def get_thread(self, thread_id: str) -> Json:
        thread: Json = (await self.get_json(f"/chat/threads/{thread_id}/messages"))["thread"]
        return thread

    async def assign_thread(self, thread_id: str, *, take_over: bool = False) -> Json:
        path = f"/chat/threads/{thread_id}/assignee"
        body: Json = (await self.http.put(path, json={"takeOver": take_over})).json()
        return body

    async def set_urgency(self, thread_id: str, *, is_urgent: bool = True) -> Json:
        path = f"/chat/threads/{thread_id}/urgency"
        body: Json = (await self.http.put(path, json={"isUrgent": is_urgent})).json()
        return body

    async def list_queue_ids(self, **query: str | int) -> list[str]:
        return [thread["id"] for thread in (await self.get_json("/chat/queue", **query))["threads"]]
