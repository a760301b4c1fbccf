"""Writes openapi.json: `python -m sorrel.openapi`."""

import json

from sorrel.api import create_api
from sorrel.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8", newline="\n")
