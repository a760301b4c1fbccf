"""The events that the server emits, and who receives each."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from socketio import AsyncServer

from sorrel.chat.projections import ThreadSnapshot
from sorrel.chat.schemas import Message, ThreadRemoval

CLINICIANS_ROOM = "clinicians"


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


class ChatPublisher:
    def __init__(self, server: AsyncServer) -> None:
        self._server = server

    async def publish_message(self, message: Message, snapshot: ThreadSnapshot) -> None:
        # Other clinicians get no text: they read it over HTTP, which the audit log records.
        account_ids = [snapshot.patient_id, snapshot.clinician_view.assignee_id]
        rooms = [get_account_room(account_id) for account_id in account_ids if account_id]
        await self._server.emit("message:new", message.dump_payload(), to=rooms)
        await self.publish_thread(snapshot)

    async def publish_thread(self, snapshot: ThreadSnapshot) -> None:
        await self._server.emit(
            "thread:update",
            snapshot.patient_view.dump_payload(),
            to=get_account_room(snapshot.patient_id),
        )
        await self.publish_to_clinicians(snapshot)

    async def publish_to_clinicians(self, snapshot: ThreadSnapshot) -> None:
        await self._server.emit(
            "thread:update", snapshot.clinician_view.dump_payload(), to=CLINICIANS_ROOM
        )

    async def publish_removal(self, thread_id: UUID) -> None:
        payload = ThreadRemoval(thread_id=thread_id).dump_payload()
        await self._server.emit("thread:remove", payload, to=CLINICIANS_ROOM)


async def get_publisher(request: Request) -> ChatPublisher:
    publisher: ChatPublisher = request.app.state.publisher
    return publisher


PublisherDependency = Annotated[ChatPublisher, Depends(get_publisher)]
