"""Writes openapi.json: `python -m sorrel.openapi`."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from sorrel.accounts.schemas import SocketAuth
from sorrel.api import create_api
from sorrel.chat import schemas as chat_schemas
from sorrel.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

# OpenAPI cannot describe socket events, so their payloads are published as plain schemas.
SOCKET_MODELS = (
    SocketAuth,
    chat_schemas.PatientMessageRequest,
    chat_schemas.ClinicianMessageRequest,
    chat_schemas.MessageAcknowledgement,
    chat_schemas.CloseRequest,
    chat_schemas.CloseAcknowledgement,
    chat_schemas.Message,
    chat_schemas.Thread,
    chat_schemas.QueueThread,
    chat_schemas.ThreadRemoval,
)


def build_openapi() -> dict[str, Any]:
    document = create_api().openapi()
    _, socket_schemas = models_json_schema(
        [(model, "validation") for model in SOCKET_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = socket_schemas["$defs"] | components["schemas"]
    return document


def render_openapi() -> str:
    return json.dumps(build_openapi(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8", newline="\n")
