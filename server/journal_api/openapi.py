"""Writes openapi.json: `python -m journal_api.openapi`."""

import json

from journal_api.application import create_api
from journal_api.settings import DEFAULT_PACK_DIRECTORY, SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api(DEFAULT_PACK_DIRECTORY).openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8", newline="\n")
