"""Writes or checks openapi.json: `python -m tallyjar.openapi [--check]`."""

import json
from pathlib import Path
from typing import Any

import click
from pydantic import TypeAdapter

from tallyjar.api import create_api
from tallyjar.sync.schemas import AuthenticateMessage, ServerMessage

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket, but the client is generated with its message types.
    _references, message_schemas = TypeAdapter.json_schemas(
        [
            ("client", "validation", TypeAdapter(AuthenticateMessage)),
            ("server", "validation", TypeAdapter(ServerMessage)),
        ],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= message_schemas["$defs"]
    return document


@click.command()
@click.option("--check", is_flag=True, help="Fail if the file is outdated instead of writing it.")
def export_openapi(check: bool) -> None:
    content = json.dumps(build_openapi_document(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        raise click.ClickException("openapi.json is outdated; run `python -m tallyjar.openapi`")


if __name__ == "__main__":
    export_openapi()
