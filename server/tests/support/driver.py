"""Creates clients of one running server, and closes them when the test ends."""

from contextlib import AsyncExitStack
from typing import TypeVar

import httpx

from sorrel.clinicians.schemas import NewClinician
from sorrel.clinicians.service import add_clinician
from sorrel.context import Context
from tests.support.clients import Clinician, Json, Patient, SignedInClient, SocketClient
from tests.support.fakes import FakeMailSender

PATIENT_EMAIL = "patient@example.com"
CLINICIAN_EMAIL = "clinician@example.com"

Client = TypeVar("Client", bound=SignedInClient)


class Driver:
    def __init__(
        self, url: str, context: Context, mail_sender: FakeMailSender, exit_stack: AsyncExitStack
    ) -> None:
        self.url = url
        self._context = context
        self._mail_sender = mail_sender
        self._exit_stack = exit_stack
        self.http = self.create_http_client()

    def create_http_client(self, token: str | None = None) -> httpx.AsyncClient:
        client = httpx.AsyncClient(
            base_url=self.url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=10,
            trust_env=False,
            # Loading the certificate bundle is slow, and the URL is plain HTTP.
            verify=False,  # noqa: S501
        )
        self._exit_stack.push_async_callback(client.aclose)
        return client

    async def connect_socket(self, auth: object, origin: str | None = None) -> SocketClient:
        socket = SocketClient()
        self._exit_stack.push_async_callback(socket.close)
        await socket.connect(self.url, auth, origin)
        return socket

    async def request_code(self, email: str = PATIENT_EMAIL) -> httpx.Response:
        return await self.http.post("/auth/request", json={"email": email})

    async def verify_code(
        self, code: str, email: str = PATIENT_EMAIL, role: str | None = None
    ) -> httpx.Response:
        return await self.http.post(
            "/auth/verify", json={"email": email, "code": code, "role": role}
        )

    async def sign_in(self, email: str = PATIENT_EMAIL, role: str | None = None) -> httpx.Response:
        await self.request_code(email)
        return await self.verify_code(self._mail_sender.get_last_code(), email, role)

    async def connect_client(self, client_type: type[Client], token: str, account: Json) -> Client:
        socket = await self.connect_socket({"token": token})
        return client_type(self.create_http_client(token), socket, token, account)

    async def connect_patient(self, email: str = PATIENT_EMAIL) -> Patient:
        result = (await self.sign_in(email)).json()
        return await self.connect_client(Patient, result["token"], result["account"])

    async def connect_new_clinician(
        self, email: str = CLINICIAN_EMAIL, name: str = "Dr Test One"
    ) -> Clinician:
        new_clinician = NewClinician(email=email, name=name, registration_number="1234567")
        await add_clinician(self._context, new_clinician)
        result = (await self.sign_in(email)).json()
        return await self.connect_client(Clinician, result["token"], result["account"])

    async def start_thread(self, email: str, **fields: object) -> str:
        """Send a first message as the patient `email`, and return the thread's id."""
        patient = await self.connect_patient(email)
        thread_id: str = (await patient.send_message("Hello", **fields))["threadId"]
        return thread_id
