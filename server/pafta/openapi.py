import json

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from pafta.app import create_api_router
from pafta.websocket.schemas import ClientMessage, ServerMessage

API_VERSION = "1"


def render_openapi_document() -> str:
    """Return the content of openapi.json, with the WebSocket messages among its components."""
    app = FastAPI(title="Pafta API", version=API_VERSION)
    app.include_router(create_api_router())
    document = app.openapi()
    _, message_schemas = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = message_schemas["$defs"] | components["schemas"]
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"
